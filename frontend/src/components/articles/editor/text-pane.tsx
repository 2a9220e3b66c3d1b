import {
  type ArticleCopyDto,
  type DestinationDto,
  factsOf,
  type Locale,
  localized,
  plainTextOf,
} from '@travel-booking/contract';
import { lazy, type ReactElement, Suspense, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../hooks/use-format';
import { serverUrl } from '../../../services/device/server-address';
import { picturePassQuery } from '../../../services/picture-url';
import {
  type BodyChip,
  type EditorCommand,
  NOTHING_SELECTED,
} from '../../../services/articles/rich-text/editor-protocol';
import { LoadingState } from '../../ui';
import { EditorToolbar, type ToolSheet } from './editor-toolbar';
import { LinkSheet } from './link-sheet';
import { PictureSheet } from './picture-sheet';
import { PlaceSheet } from './place-sheet';
import { RubySheet } from './ruby-sheet';
import { SuggestedPlaces } from './suggested-places';
import { TableSheet } from './table-sheet';
import type { TextAreaHandle } from './text-area-props';
import { TitleInput } from './title-input';

const TextArea = lazy(async () => ({
  default: (await import('./text-area')).TextArea,
}));

export interface PaneProps {
  content: ArticleCopyDto;
  onEdit: (changes: Partial<ArticleCopyDto>) => void;
}

function languageOf({ title, body }: ArticleCopyDto): Locale {
  return factsOf(`${title}\n${plainTextOf(body)}`).locale;
}

/** A new `generation` replaces the text in the text area. */
export function TextPane({
  content,
  onEdit,
  generation,
}: PaneProps & { generation: number }): ReactElement {
  const { t } = useTranslation();
  const textArea = useRef<TextAreaHandle>(null);
  const [selection, setSelection] = useState(NOTHING_SELECTED);
  const [sheet, setSheet] = useState<ToolSheet | null>(null);
  const uiLocale = useLocale();
  const [locale] = useState(() =>
    content.body ? languageOf(content) : uiLocale,
  );
  const close = (): void => setSheet(null);

  const run = (command: EditorCommand): void => {
    close();
    textArea.current?.run(command);
  };

  /** The first place to get a chip goes under the title. Later ones may be only mentioned in passing. */
  const adopt = (place: DestinationDto): BodyChip => {
    if (content.destinationIds.length === 0)
      onEdit({ destinationIds: [place.id] });
    return {
      destinationId: place.id,
      label: localized(place, 'name', languageOf(content)),
    };
  };

  return (
    <>
      <TitleInput
        value={content.title}
        onChange={(title) => onEdit({ title })}
      />
      <EditorToolbar selection={selection} onCommand={run} onOpen={setSheet} />
      <View style={styles.text}>
        <Suspense fallback={<LoadingState />}>
          <TextArea
            key={generation}
            ref={textArea}
            setup={{
              body: content.body,
              locale,
              label: t('articles.fields.body'),
              placeholder: t('articles.editor.bodyPlaceholder'),
              pictureSource: { origin: serverUrl, query: picturePassQuery() },
            }}
            onChange={(body) => onEdit({ body })}
            onSelect={setSelection}
          />
        </Suspense>
      </View>
      <SuggestedPlaces
        body={content.body}
        onPick={(place, places) =>
          run({ kind: 'chipFirstMention', chip: adopt(place), places })
        }
      />
      {sheet === 'chip' && (
        <PlaceSheet
          title={t('articles.editor.insertChip')}
          onPick={(place) => run({ kind: 'insertChip', chip: adopt(place) })}
          onClose={close}
        />
      )}
      {sheet === 'picture' && (
        <PictureSheet
          selected={selection.picture}
          onCommand={run}
          onClose={close}
        />
      )}
      {sheet === 'ruby' && (
        <RubySheet selected={selection.ruby} onCommand={run} onClose={close} />
      )}
      {sheet === 'table' && <TableSheet onCommand={run} onClose={close} />}
      {sheet === 'link' && (
        <LinkSheet selected={selection.link} onCommand={run} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
