import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { friendCodeSchema } from '@core/api/sharing';
import { useAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { describeError } from '@/ui/describeError';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { notify } from '@/ui/messages';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import { requestFriend } from './sync/actions';
import { useNameFirst } from './useNameFirst';

function describeRefusal(error: unknown): string {
  const code = error instanceof ServerFailure && error.code;
  if (code === 'unknown-code') return t('friends.code.unknown');
  if (code === 'too-many-friends') return t('friends.code.tooMany');
  return describeError(error);
}

export function FriendCodeSection(): ReactElement {
  const { colors } = useJournalTheme();
  const scope = useScope();
  const ownCode = useAccount((account) => account.friendCode);
  const [typed, setTyped] = useState('');
  const [mistake, setMistake] = useState<string | null>(null);
  const { ensureName, nameDialog } = useNameFirst();
  const request = useAction(async () => {
    const code = friendCodeSchema.safeParse(typed).data;
    if (!code || code === ownCode) {
      return setMistake(t(code ? 'friends.code.own' : 'friends.code.malformed'));
    }
    if (!(await ensureName())) return;
    const status = await requestFriend(scope, code);
    setTyped('');
    notify(t(status === 'accepted' ? 'friends.code.friends' : 'friends.code.sent'));
  }, describeRefusal);

  return (
    <View style={[styles.section, { backgroundColor: colors.friendTint }]}>
      <View>
        <Text role="heading" aria-level={2} variant="titleMedium">
          {t('friends.code.yours')}
        </Text>
        <Text selectable testID="friend-code" variant="headlineSmall" style={styles.code}>
          {ownCode}
        </Text>
        <Hint>{t('friends.code.explanation')}</Hint>
      </View>
      <Field
        label={t('friends.code.theirs')}
        value={typed}
        error={mistake ?? request.error}
        maxLength={80}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={(text) => {
          setTyped(text);
          setMistake(null);
        }}
        onSubmitEditing={() => request.run()}
      />
      <Button mode="contained" loading={request.busy} onPress={() => request.run()}>
        {t('friends.code.add')}
      </Button>
      {nameDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { margin: 16, padding: 16, gap: 12, borderRadius: 18 },
  code: { letterSpacing: 3, fontWeight: '700', marginVertical: 4 },
});
