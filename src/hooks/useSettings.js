import { useSelector } from 'react-redux';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';

/** Returns the settings and a function that saves changes to them. */
export function useSettings() {
  const { settings } = useServices();
  const runAction = useRunAction();
  return [
    useSelector(state => state.settings),
    changes => runAction(() => settings.update(changes)),
  ];
}
