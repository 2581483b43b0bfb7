import type { Language } from './language';

export const ENGLISH_QUESTIONS: Language['questions'] = {
  filler: `what tell remember recall happen happened happening happens year year's anything write wrote yourself
    please hello hi hey what's how's who's anybody somebody life time times moment moments memory memories
    part parts month kind sort overall big biggest main important memorable event events news story
    summarise summarize summary sum recap describe stood stand changed special spend spent often went
    think bit give share know okay ok`,
  bright: `happy happier happiest happiness glad joy joyful best good great nice nicest favourite favorite
    highlight highlights laugh laughed smile smiled proud proudest fun enjoy enjoyed love loved grateful
    thankful excited bright`,
  heavy: `sad saddest sadness unhappy hard hardest worst bad difficult tough toughest cry cried hurt upset
    worry worried struggle struggled struggles low lowest heavy wrong`,
  mood: 'how feel felt feeling feelings mood like',
  company: `who who's whom people company friends`,
  travel: 'where travel travelled traveled travels trip trips holiday holidays vacation places',
  months: `january february march april may june july august september october november december`,
};
