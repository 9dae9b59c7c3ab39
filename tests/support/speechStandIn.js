/** Stands in for src/device/speech.js. It never reports that speech has finished. */
export const standIn = {
  reset() {
    Object.assign(this, { hasVoice: true, spoken: [] });
  },
};
standIn.reset();

export const hasItalianVoice = async () => standIn.hasVoice;

export const speak = (text, rate) => standIn.spoken.push([text, rate]);
