import { simulateBackgroundFetch } from '../simulateBackgroundFetch';
import { PanelSection } from './PanelSection';

export function SystemSection({ services }) {
  const { player, links } = services.platform;

  return (
    <PanelSection title="System">
      <div className="panel-row">
        <button onClick={() => player.sendRemote('playPause')}>
          Headset button
        </button>
        <button onClick={player.interrupt}>Incoming call</button>
      </div>
      <div className="panel-row">
        <button onClick={() => simulateBackgroundFetch(services)}>
          Background refresh
        </button>
        <button onClick={() => location.reload()}>Restart app</button>
      </div>
      <form
        className="panel-row"
        action={fields => links.receiveUrl(fields.get('url').trim())}
      >
        <input
          type="text"
          name="url"
          aria-label="Link"
          placeholder="milepost:// or feed://"
          required
        />
        <button>Open link</button>
      </form>
    </PanelSection>
  );
}
