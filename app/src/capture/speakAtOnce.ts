// Only a tap on Home opens the microphone at once. A link or a reload never does.
let asked = false;

export function speakAtOnce(): void {
  asked = true;
}

export function takeSpeakAtOnce(): boolean {
  const answer = asked;
  asked = false;
  return answer;
}
