import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  BodyRuby,
  EditorCommand,
} from '../../../services/articles/rich-text/editor-protocol';
import { Button, Column, Input, Sheet } from '../../ui';

interface RubySheetProps {
  selected: BodyRuby;
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
}

export function RubySheet({
  selected,
  onCommand,
  onClose,
}: RubySheetProps): ReactElement {
  const { t } = useTranslation();
  const [word, setWord] = useState(selected.word);
  const [reading, setReading] = useState(selected.reading);
  const ruby = { word: word.trim(), reading: reading.trim() };
  return (
    <Sheet
      visible
      title={t('articles.editor.ruby')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          disabled={!ruby.word}
          onPress={() => onCommand({ kind: 'setRuby', ruby })}
        />
      }
    >
      <Column>
        <Input
          autoFocus={!selected.word}
          label={t('articles.editor.rubyWord')}
          value={word}
          onChangeText={setWord}
        />
        <Input
          autoFocus={Boolean(selected.word)}
          label={t('articles.editor.rubyReading')}
          hint={t('articles.editor.rubyHint')}
          value={reading}
          onChangeText={setReading}
        />
      </Column>
    </Sheet>
  );
}
