// expo-audio's recorder, whose file is whole only once it has stopped.
import { disk } from './fileSystem';
import { speech } from './speechRecognition';

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const setAudioModeAsync = async () => {};

export const AudioModule = {
  AudioRecorder: class {
    prepareToRecordAsync = async () => (this.uri = 'file:///cache/plain.m4a');
    record = () => (this.isRecording = true);
    getStatus = () => ({ isRecording: this.isRecording, metering: -30 });
    stop = async () => disk.files.set(this.uri, speech.recording);
    release() {}
  },
};
