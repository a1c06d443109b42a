import { useState } from 'react';
import { PanelSection } from './PanelSection';
import { usePolledJson } from './usePolledJson';

export function PublisherSection({ publisherUrl }) {
  const catalog = usePolledJson(`${publisherUrl}/control`);
  return (
    <PanelSection title="Sample publisher">
      {catalog ? (
        <ShowControls publisherUrl={publisherUrl} catalog={catalog} />
      ) : (
        <p>Waiting for the publisher at {publisherUrl}</p>
      )}
    </PanelSection>
  );
}

function ShowControls({ publisherUrl, catalog: { shows, faultLabels } }) {
  const [showIndex, setShowIndex] = useState(0);
  const [status, setStatus] = useState('');
  const show = shows[showIndex];

  async function sendChange(method, path, body) {
    const url = `${publisherUrl}/control/${show.slug}/${path}`;
    const response = await fetch(url, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.json();
  }

  async function publishEpisode() {
    const { title } = await sendChange('POST', 'episodes', {});
    setStatus(`Published “${title}”. Refresh the podcast to see it.`);
  }

  return (
    <>
      <select
        aria-label="Show"
        value={showIndex}
        onChange={({ target }) => setShowIndex(Number(target.value))}
      >
        {shows.map(({ slug, title }, index) => (
          <option key={slug} value={index}>
            {title}
          </option>
        ))}
      </select>
      <select
        key={`${show.slug} ${show.faults}`}
        aria-label="Fault"
        defaultValue={show.faults[0]}
        onChange={({ target }) =>
          sendChange('PUT', 'faults', target.value ? [target.value] : [])
        }
      >
        <option value="">No fault</option>
        {Object.entries(faultLabels).map(([name, label]) => (
          <option key={name} value={name}>
            {label}
          </option>
        ))}
      </select>
      <div className="panel-row">
        <button onClick={publishEpisode}>Publish new episode</button>
        <button onClick={() => navigator.clipboard.writeText(show.feedUrl)}>
          Copy feed URL
        </button>
      </div>
      <p role="status">{status}</p>
    </>
  );
}
