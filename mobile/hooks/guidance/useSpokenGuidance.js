import { useIsFocused } from '@react-navigation/native';
import * as Speech from 'expo-speech';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { describeArrival, describeCue } from '../../utils/guidance/spokenText.js';
import { useStoredValue } from '../useStoredValue.js';

const SPEECH_OPTIONS = {
  // Instructions are in English whatever the phone's language is.
  language: 'en',
  // With a session of its own, iOS lowers other audio during an instruction and restores it after.
  useApplicationAudioSession: false,
};

/** Speaks each cue and `announcement` once, while the screen is focused. Mute is kept between trips. */
export function useSpokenGuidance({ course, cue, hasArrived }, announcement) {
  const [isMuted, storeIsMuted] = useStoredValue('isGuidanceMuted');
  const isAudible = useIsFocused() && !isMuted;
  const isSettingLoaded = isMuted !== undefined;

  const speakText = useLatestCallback((text) => {
    if (isAudible) Speech.speak(text, SPEECH_OPTIONS);
  });

  // Speech is queued, and the queue must not outlive its route.
  useEffect(() => {
    if (!isAudible) return;
    return () => {
      Speech.stop();
    };
  }, [isAudible, course]);

  useEffect(() => {
    if (isSettingLoaded && announcement) speakText(announcement);
  }, [isSettingLoaded, announcement, speakText]);

  useEffect(() => {
    if (!isSettingLoaded) return;
    if (hasArrived) speakText(describeArrival(course));
    else if (cue) speakText(describeCue(cue));
  }, [isSettingLoaded, course, cue, hasArrived, speakText]);

  return { isMuted: Boolean(isMuted), toggleMute: () => storeIsMuted(!isMuted) };
}
