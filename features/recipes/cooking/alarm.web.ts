import type { Alarm } from './alarm-type';

const BEEP = { hertz: 880, seconds: 0.2, everyMs: 900 };

export const alarm: Alarm = {
  // A tab in the background keeps running, so it rings by itself.
  remindAt: () => () => undefined,

  ring() {
    const audio = new AudioContext();
    const beep = (): void => {
      const tone = new OscillatorNode(audio, { frequency: BEEP.hertz });
      tone.connect(new GainNode(audio, { gain: 0.3 })).connect(audio.destination);
      tone.start();
      tone.stop(audio.currentTime + BEEP.seconds);
    };
    beep();
    const repeating = setInterval(beep, BEEP.everyMs);
    return () => {
      clearInterval(repeating);
      void audio.close();
    };
  },
};
