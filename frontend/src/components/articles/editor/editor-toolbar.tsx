import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type {
  EditorCommand,
  EditorSelection,
  Format,
} from '../../../services/articles/rich-text/editor-protocol';
import { colors, radius, sizes, spacing } from '../../../styles';
import { Icon, type IconName, Tappable } from '../../ui';

export type ToolSheet = 'chip' | 'picture' | 'link' | 'ruby' | 'table';

const FORMAT_ICONS: Record<Format, IconName> = {
  heading: 'format-header-2',
  subheading: 'format-header-3',
  bold: 'format-bold',
  italic: 'format-italic',
  strike: 'format-strikethrough-variant',
  bulletList: 'format-list-bulleted',
  orderedList: 'format-list-numbered',
  quote: 'format-quote-close',
};

interface ToolProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes it a toggle. */
  isOn?: boolean;
  highlighted?: boolean;
  disabled?: boolean;
}

function Tool({
  icon,
  label,
  isOn,
  highlighted = isOn,
  ...props
}: ToolProps): ReactElement {
  return (
    <Tappable
      {...props}
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-checked={isOn}
      aria-label={label}
      style={[styles.tool, highlighted && styles.on]}
    >
      <Icon name={icon} size={24} color={props.disabled ? 'border' : 'text'} />
    </Tappable>
  );
}

interface EditorToolbarProps {
  selection: EditorSelection;
  onCommand: (command: EditorCommand) => void;
  onOpen: (sheet: ToolSheet) => void;
}

export function EditorToolbar({
  selection,
  onCommand,
  onOpen,
}: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { picture, link, ruby, isInTable, formats } = selection;
  return (
    <View style={styles.bar}>
      <ScrollView horizontal keyboardShouldPersistTaps="always">
        <View
          role="toolbar"
          aria-label={t('articles.editor.toolbar')}
          style={styles.tools}
        >
          <Tool
            icon="map-marker-plus-outline"
            label={t('articles.editor.insertChip')}
            onPress={() => onOpen('chip')}
          />
          <Tool
            icon={picture ? 'image-edit-outline' : 'image-plus'}
            label={t(`articles.editor.${picture ? 'edit' : 'insert'}Picture`)}
            highlighted={picture !== null}
            onPress={() => onOpen('picture')}
          />
          <Tool
            icon="link-variant"
            label={t('articles.editor.link')}
            highlighted={link !== null}
            onPress={() => onOpen('link')}
          />
          <View style={styles.rule} />
          {(Object.keys(FORMAT_ICONS) as Format[]).map((format) => (
            <Tool
              key={format}
              icon={FORMAT_ICONS[format]}
              label={t(`articles.editor.formats.${format}`)}
              isOn={formats.includes(format)}
              onPress={() => onCommand({ kind: 'toggle', format })}
            />
          ))}
          <Tool
            icon="furigana-horizontal"
            label={t('articles.editor.ruby')}
            highlighted={ruby.reading !== ''}
            onPress={() => onOpen('ruby')}
          />
          <Tool
            icon={isInTable ? 'table-edit' : 'table-plus'}
            label={t(`articles.editor.${isInTable ? 'edit' : 'insert'}Table`)}
            highlighted={isInTable}
            onPress={() =>
              isInTable ? onOpen('table') : onCommand({ kind: 'insertTable' })
            }
          />
          <View style={styles.rule} />
          <Tool
            icon="undo"
            label={t('articles.editor.undo')}
            disabled={!selection.canUndo}
            onPress={() => onCommand({ kind: 'undo' })}
          />
          <Tool
            icon="redo"
            label={t('articles.editor.redo')}
            disabled={!selection.canRedo}
            onPress={() => onCommand({ kind: 'redo' })}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  tool: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  on: { backgroundColor: colors.sage },
  rule: {
    width: 1,
    height: spacing.xl,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.divider,
  },
});
