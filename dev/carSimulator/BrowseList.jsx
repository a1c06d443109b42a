import Check from 'lucide-react-native/icons/check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { CarArtwork, CarProgress } from './CarParts';
import { useCarList } from './useCarList';

function ItemContent({ item, files }) {
  return (
    <>
      <CarArtwork uri={item.artworkPath && files.getUri(item.artworkPath)} />
      <span className="car-text">
        <strong dir="auto">{item.title}</strong>
        <small>{item.subtitle}</small>
      </span>
      {item.playedState === 'inProgress' && (
        <CarProgress ratio={item.progress} />
      )}
      {item.playedState === 'played' && <Check size={22} color="#b3a999" />}
      {item.isDownloaded && (
        <span role="img" aria-label="Downloaded" className="car-downloaded">
          <CircleArrowDown size={22} color="currentColor" />
        </span>
      )}
    </>
  );
}

export function BrowseList({ platform, listId, onSelect }) {
  const { title, emptyMessage, items } = useCarList(platform, listId);
  if (items.length === 0) {
    return <p className="car-message">{emptyMessage}</p>;
  }
  return (
    <ul
      aria-label={title}
      className={items[0].kind === 'list' ? 'car-grid' : 'car-rows'}
    >
      {items.map(item => (
        <li key={item.id}>
          <button onClick={() => onSelect(item)}>
            <ItemContent item={item} files={platform.files} />
          </button>
        </li>
      ))}
    </ul>
  );
}
