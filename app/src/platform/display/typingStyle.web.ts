/** "initial" is CSS's "start", which react-native-web would turn into "left". */
const EACH_PARAGRAPH_ITS_WAY = { unicodeBidi: 'plaintext', textAlign: 'initial' };

export const typingStyle = (): object => EACH_PARAGRAPH_ITS_WAY;
