import { mdiPause, mdiPlay, mdiVolumeHigh, mdiVolumeOff } from '@mdi/js';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { IconButton } from '@/components/primitives/icon-button';

import { useInView } from './use-in-view';

export interface LoopingVideoProps {
  uri: string;
  /** `full` is the system's, with seeking and full screen; `quiet` starts muted, for a workout. */
  controls: 'full' | 'quiet';
  onError: () => void;
}

function toggleSound(player: VideoPlayer): void {
  player.muted = !player.muted;
}

/** Fills its parent, and stays invisible until it has something to show. */
export function LoopingVideo({ uri, controls, onError }: LoopingVideoProps): ReactElement {
  const { t } = useTranslation('programs');
  const player = useVideoPlayer({ uri, useCaching: true }, (created) => {
    created.loop = true;
    // A browser starts only silent videos by itself.
    created.muted = controls === 'quiet' || Platform.OS === 'web';
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { muted } = useEvent(player, 'mutedChange', { muted: player.muted });
  const hasSound = Boolean(useEvent(player, 'sourceLoad')?.availableAudioTracks.length);
  const [loaded, setLoaded] = useState(status === 'readyToPlay');
  const [paused, setPaused] = useState(false);
  const playing = useInView() && !paused;
  const fail = useEffectEvent(onError);

  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setPaused), []);
  useEventListener(player, 'statusChange', (change) => {
    if (change.status === 'readyToPlay') setLoaded(true);
  });
  useEffect(() => {
    if (status === 'error') fail();
  }, [status]);
  useEffect(() => {
    if (!loaded) return;
    if (playing) player.play();
    else player.pause();
  }, [player, loaded, playing]);

  return (
    <View className="absolute inset-0 bg-muted-tint" style={{ opacity: loaded ? 1 : 0 }}>
      <VideoView
        player={player}
        nativeControls={controls === 'full'}
        fullscreenOptions={{ enable: true }}
        contentFit="contain"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners and opacity.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
      {controls === 'quiet' && loaded && (
        <View className="absolute right-2 top-2 flex-row gap-2">
          {hasSound && (
            <IconButton
              icon={muted ? mdiVolumeOff : mdiVolumeHigh}
              label={t(muted ? 'video.soundOn' : 'video.soundOff')}
              onPress={() => toggleSound(player)}
            />
          )}
          <IconButton
            icon={paused ? mdiPlay : mdiPause}
            label={t(paused ? 'video.play' : 'video.pause')}
            onPress={() => setPaused(!paused)}
          />
        </View>
      )}
    </View>
  );
}
