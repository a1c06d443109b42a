import { createNativeModule } from './createNativeModule';

const MAXIMUM_ITEM_COUNT = 12;

/** react-native-carplay's native module, and the car's screen that it drives. */
export function createCarPlayMock({ emit, isConnected }) {
  const templates = new Map();
  let stack = [];
  let alertId = null;

  const module = createNativeModule({
    checkForConnection: () =>
      isConnected && Promise.resolve().then(() => emit('didConnect', {})),
    createTemplate: jest.fn((id, config) => templates.set(id, config)),
    updateListTemplate: (id, config) =>
      Object.assign(templates.get(id), config),
    updateListTemplateSections: (id, sections) =>
      Object.assign(templates.get(id), { sections }),
    getMaximumListItemCount: async () => MAXIMUM_ITEM_COUNT,
    setRootTemplate: id => (stack = [id]),
    pushTemplate: id => stack.push(id),
    presentTemplate: id => (alertId = id),
    dismissTemplate: () => (alertId = null),
    reactToSelectedResult: jest.fn(),
  });

  return {
    module,
    maximumItemCount: MAXIMUM_ITEM_COUNT,
    getStack: () => stack,
    getTemplate: id => templates.get(id),
    getRows: id => templates.get(id)?.sections[0]?.items ?? [],
    getTabTitles: () =>
      templates.get(stack[0])?.templates.map(tab => tab.config.tabTitle),
    getAlertText: () => templates.get(alertId)?.titleVariants[0],
    pressAlertButton: () =>
      emit('actionButtonPressed', { templateId: alertId }),
    selectRow: (templateId, index) =>
      emit('didSelectListItem', { templateId, index }),
    setConnected(value) {
      stack = [];
      emit(value ? 'didConnect' : 'didDisconnect', {});
    },
  };
}
