/**
 * Gives the page a stand-in for the browser's on-device speech recognition. It says `words` only
 * once it has heard sound on the track that it was given, and notes each session in `window.heard`.
 */
export const injectRecognizer = (page, words) =>
  page.addInitScript((sentence) => {
    window.heard = [];
    window.SpeechRecognition = class {
      static available = async ({ processLocally }) =>
        processLocally ? 'available' : 'unavailable';
      start(track) {
        const session = { kind: track.kind, local: this.processLocally, peak: 0, seconds: 0 };
        window.heard.push(session);
        this.context = new AudioContext();
        const analyser = new AnalyserNode(this.context, { fftSize: 8192 });
        this.context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
        const samples = new Float32Array(analyser.fftSize);
        const began = performance.now();
        let said = 0;
        this.timer = setInterval(() => {
          analyser.getFloatTimeDomainData(samples);
          session.peak = Math.max(session.peak, ...samples);
          session.seconds = (performance.now() - began) / 1000;
          if (session.peak < 0.01) return;
          const transcript = sentence.split(' ').slice(0, ++said).join(' ');
          this.onresult({ results: [[{ transcript }]] });
        }, 100);
      }
      stop() {
        clearInterval(this.timer);
        setTimeout(() => this.onend());
      }
      abort() {
        clearInterval(this.timer);
        void this.context.close();
      }
    };
  }, words);
