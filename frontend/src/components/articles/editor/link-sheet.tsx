import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorCommand } from '../../../services/articles/rich-text/editor-protocol';
import { readLinkAddress } from '../../../utils/articles/link-address';
import { Button, Input, Sheet } from '../../ui';

interface LinkSheetProps {
  /** The address of the link at the cursor, if there is one. */
  selected: string | null;
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
}

export function LinkSheet({
  selected,
  onCommand,
  onClose,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(selected ?? '');
  const [wasSubmitted, setSubmitted] = useState(false);
  const href = readLinkAddress(typed);
  const submit = (): void => {
    setSubmitted(true);
    if (href) onCommand({ kind: 'link', href });
  };
  return (
    <Sheet
      visible
      title={t('articles.editor.link')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.done')} onPress={submit} />
          {selected !== null && (
            <Button
              variant="dangerLink"
              label={t('articles.editor.removeLink')}
              onPress={() => onCommand({ kind: 'link', href: null })}
            />
          )}
        </>
      }
    >
      <Input
        autoFocus
        label={t('articles.editor.linkAddress')}
        hint={t('articles.editor.linkHint')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        error={
          wasSubmitted && !href
            ? t('articles.problems.link_address')
            : undefined
        }
      />
    </Sheet>
  );
}
