import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { IncomingShare } from '@core/api/sharing';
import { excerpt } from '@core/text';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { CardWords } from '@/ui/CardWords';
import { formatDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { PillCard } from '@/ui/PillCard';
import { useAction } from '@/ui/useAction';
import { confirmEnding } from './confirmEnding';
import { acceptShare } from './sync/actions';
import { useCopy } from './useSharing';
import { describeContents } from './wording';

const EXCERPT_LENGTH = 200;

interface Props {
  share: IncomingShare;
  name: string;
}

export function OfferCard({ share, name }: Props): ReactElement {
  const scope = useScope();
  // In a snackbar, since an offer that was withdrawn takes this card with it.
  const accept = useAction(() => acceptShare(scope, share.id).catch(notifyError));
  return (
    <PillCard pill={t('friends.new')} tint="friendTint" testID="offered-share">
      <Text variant="titleMedium">{t('friends.offer', { name })}</Text>
      <Text variant="bodyLarge">{describeContents(share.contents)}</Text>
      <View style={styles.buttons}>
        <Button onPress={() => confirmEnding(scope, 'skip', share.id, name)}>
          {t('friends.skip.action')}
        </Button>
        <Button mode="contained" loading={accept.busy} onPress={() => accept.run()}>
          {t('friends.accept')}
        </Button>
      </View>
    </PillCard>
  );
}

export function ReceivedCard({ share: { id, contents }, name }: Props): ReactElement {
  const copy = useCopy(id);
  const words = copy && excerpt(copy.body || copy.transcript || '', EXCERPT_LENGTH);
  return (
    <PillCard
      pill={copy ? formatDay(copy.date) : t('friends.new')}
      tint="friendTint"
      testID="received-share"
      onPress={() => goTo('SharedMemory', { id })}>
      <Hint>{t('friends.from', { name })}</Hint>
      <CardWords question={copy?.question} title={copy?.title} words={words} />
      <Hint>{describeContents(contents)}</Hint>
    </PillCard>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    marginTop: 4,
  },
});
