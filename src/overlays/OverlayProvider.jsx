import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlaysContext } from '../hooks/useOverlays';
import { useServices } from '../hooks/useServices';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { Dialog } from './Dialog';
import { PlayerOverlay } from './player/PlayerOverlay';
import { Sheet } from './Sheet';
import { EpisodeActionsSheet } from './sheets/EpisodeActionsSheet';
import { showToast, ToastHost } from './ToastHost';

/** Stacks the Player, one sheet, one dialog and the toasts above the screens. */
export function OverlayProvider({ children }) {
  const { events } = useServices();
  const sheetRef = useRef(null);
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  const [sheet, setSheet] = useState(null);
  const [dialog, setDialog] = useState(null);

  const overlays = useMemo(() => {
    function openSheet(content) {
      Keyboard.dismiss();
      setSheet(previous => ({ content, key: (previous?.key ?? 0) + 1 }));
    }

    /** Resolves with the `value` of the pressed action, or null when dismissed. */
    function choose(options) {
      Keyboard.dismiss();
      return new Promise(resolve => {
        const onClose = value => {
          setDialog(null);
          resolve(value);
        };
        setDialog({ ...options, onClose });
      });
    }

    async function confirm({ confirmLabel, isDestructive, ...options }) {
      const variant = isDestructive ? 'danger' : 'primary';
      const actions = [{ label: confirmLabel, variant, value: true }];
      return (await choose({ ...options, actions })) === true;
    }

    return {
      openSheet,
      closeSheet: () => sheetRef.current?.close(),
      openEpisodeActions: episodeId =>
        openSheet(<EpisodeActionsSheet episodeId={episodeId} />),
      openPlayer() {
        Keyboard.dismiss();
        setIsPlayerOpen(true);
      },
      closePlayer: () => setIsPlayerOpen(false),
      choose,
      confirm,
      showToast,
    };
  }, []);

  useEffect(() => subscribeToEvents(events, { notice: showToast }), [events]);

  const isModal = sheet !== null || dialog !== null;
  return (
    <OverlaysContext value={overlays}>
      {/* A collapsable view gains a native view with aria-hidden, which would re-parent every screen. */}
      <View aria-hidden={isModal} collapsable={false} style={styles.fill}>
        <View
          aria-hidden={isPlayerOpen}
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
        <PlayerOverlay isOpen={isPlayerOpen} onClose={overlays.closePlayer} />
      </View>
      {sheet && (
        <Sheet
          key={sheet.key}
          ref={sheetRef}
          onClosed={() =>
            setSheet(current => (current === sheet ? null : current))
          }
        >
          {sheet.content}
        </Sheet>
      )}
      {dialog && <Dialog {...dialog} />}
      <ToastHost />
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
