import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { SongPicker } from './SongPicker';
import { SongPlayer } from './SongPlayer';

interface Props {
  songId: string | null;
  onChange: (songId: string | null) => void;
}

export function SongField({ songId, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  if (songId) {
    return (
      <View style={styles.field}>
        <SongPlayer songId={songId} />
        <Button icon="music-note-off-outline" onPress={() => onChange(null)}>
          {t('songs.remove')}
        </Button>
      </View>
    );
  }
  const pick = (id: string): void => {
    setPicking(false);
    onChange(id);
  };
  return (
    <>
      <Button mode="outlined" icon="music-note-plus" onPress={() => setPicking(true)}>
        {t('songs.add')}
      </Button>
      {picking && <SongPicker onPick={pick} onDismiss={() => setPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
