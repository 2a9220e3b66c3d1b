import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type EditorCommand,
  TABLE_EDITS,
  type TableEdit,
} from '../../../services/articles/rich-text/editor-protocol';
import { type IconName, ListRow, Sheet } from '../../ui';

const ICONS: Record<TableEdit, IconName> = {
  addRowAfter: 'table-row-plus-after',
  addColumnAfter: 'table-column-plus-after',
  toggleHeaderRow: 'table-row',
  deleteRow: 'table-row-remove',
  deleteColumn: 'table-column-remove',
  deleteTable: 'table-remove',
};

interface TableSheetProps {
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
}

export function TableSheet({
  onCommand,
  onClose,
}: TableSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('articles.editor.editTable')} onClose={onClose}>
      {TABLE_EDITS.map((edit) => (
        <ListRow
          key={edit}
          icon={ICONS[edit]}
          title={t(`articles.editor.tableEdits.${edit}`)}
          destructive={edit === 'deleteTable'}
          trailing={<></>}
          onPress={() => onCommand({ kind: 'editTable', edit })}
        />
      ))}
    </Sheet>
  );
}
