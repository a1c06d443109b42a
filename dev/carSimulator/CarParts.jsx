import Podcast from 'lucide-react-native/icons/podcast';

export function CarButton({
  icon: Icon,
  label,
  size = 24,
  children,
  ...props
}) {
  return (
    <button aria-label={label} title={label} {...props}>
      <Icon size={size} color="currentColor" />
      {children}
    </button>
  );
}

export function CarArtwork({ uri }) {
  return (
    <span className="car-artwork" aria-hidden>
      {uri ? <img src={uri} alt="" /> : <Podcast size={28} color="#b3a999" />}
    </span>
  );
}

export function CarProgress({ ratio }) {
  return <progress className="car-progress" aria-hidden value={ratio} />;
}
