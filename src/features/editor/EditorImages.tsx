import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {AppText} from '@/components/ui/AppText';
import {Row} from '@/components/ui/Layout';
import {useTheme} from '@/context/theme';
import {ImageGrid} from '@/features/media/ImageGrid';
import {useEditorMedia} from './useEditorMedia';

export function EditorImages({isAdding}: {isAdding: boolean}): ReactElement {
  const {colors} = useTheme();
  const {items, removeItem} = useEditorMedia('image');
  return (
    <>
      <ImageGrid images={items} onRemove={removeItem} />
      {isAdding && (
        <Row role="status">
          <ActivityIndicator color={colors.primary} aria-hidden />
          <AppText variant="detail" color="textSecondary">
            Adding photos…
          </AppText>
        </Row>
      )}
    </>
  );
}
