// A module runs when it is first used. These run at launch instead, since every day's first Type
// and first Save would otherwise wait for them and for their styles.
import '@/ui/CardWords';
import '@/ui/ErrorText';
import '@/ui/MemoryCard';
import '@/ui/PillCard';
import '@/ui/UserText';
import './DailyFrame';
import './DailyScreen';
import './DayChoice';
import './ModeSwitch';
import './Photos';
import './Question';
import './saveCapture';
import './TypeMode';
