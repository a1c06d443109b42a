import { PanelSection } from './PanelSection';
import { usePolledJson } from './usePolledJson';

const MAX_MESSAGE_COUNT = 3;
const SIGN_IN_PARAMETERS = /\/sign-in#(\S+)/;

export function MailSection({ serverUrl, onOpenLink }) {
  const messages = usePolledJson(`${serverUrl}/dev/mailbox`);
  return (
    <PanelSection title="Server mail">
      {!messages && <p>Waiting for the server at {serverUrl}</p>}
      {messages?.length === 0 && <p>Sign-in codes appear here.</p>}
      {messages?.slice(0, MAX_MESSAGE_COUNT).map(message => (
        <Message key={message.body} {...message} onOpenLink={onOpenLink} />
      ))}
    </PanelSection>
  );
}

function Message({ to, subject, body, onOpenLink }) {
  const parameters = SIGN_IN_PARAMETERS.exec(body)?.[1];
  return (
    <>
      <p title={body}>
        <strong>{subject}</strong>
        <br />
        {to}
      </p>
      {parameters && (
        <button onClick={() => onOpenLink(`milepost://sign-in?${parameters}`)}>
          Open the link in the app
        </button>
      )}
    </>
  );
}
