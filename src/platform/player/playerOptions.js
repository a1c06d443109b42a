import {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
  IOSCategoryMode,
} from 'react-native-track-player';

export const SETUP_OPTIONS = {
  androidAudioContentType: AndroidAudioContentType.Speech,
  iosCategory: IOSCategory.Playback,
  iosCategoryMode: IOSCategoryMode.SpokenAudio,
  autoHandleInterruptions: true,
};

const BUTTON_CAPABILITIES = [
  Capability.Play,
  Capability.Pause,
  Capability.Stop,
  Capability.SeekTo,
  Capability.JumpBackward,
  Capability.JumpForward,
  Capability.SkipToNext,
];

/**
 * Returns every option, because Android resets the omitted ones. `carUpdate`
 * holds the patch's one-time options, `changedListIds` and `errorMessage`.
 */
export function getUpdateOptions(settings, carUpdate) {
  return {
    // Previous has no button, but steering wheels and headsets send it.
    capabilities: [...BUTTON_CAPABILITIES, Capability.SkipToPrevious],
    notificationCapabilities: BUTTON_CAPABILITIES,
    backwardJumpInterval: settings.skipBackSec,
    forwardJumpInterval: settings.skipForwardSec,
    progressUpdateEventInterval: 1,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
      androidSkipSilence: Boolean(settings.skipSilence),
      ...carUpdate,
    },
  };
}
