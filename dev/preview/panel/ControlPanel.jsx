import { DeviceSection } from './DeviceSection';
import { MailSection } from './MailSection';
import { PublisherSection } from './PublisherSection';
import { SystemSection } from './SystemSection';

export function ControlPanel({ services, switches, options }) {
  return (
    <aside className="panel" aria-label="Control panel">
      <h1>
        milepost <span>preview</span>
      </h1>
      <DeviceSection switches={switches} />
      <SystemSection services={services} />
      <PublisherSection publisherUrl={options.publisherUrl} />
      <MailSection
        serverUrl={options.serverUrl}
        onOpenLink={services.platform.links.receiveUrl}
      />
    </aside>
  );
}
