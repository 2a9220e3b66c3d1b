import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './button';
import type { Question } from './question';
import { Sheet } from './sheet';
import { Text } from './text';

const useOpenQuestion = create<
  (Question & { resolve: (yes: boolean) => void }) | null
>(() => null);

export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState()?.resolve(false);
  return new Promise((resolve) =>
    useOpenQuestion.setState({ ...question, resolve }, true),
  );
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOpenQuestion();
  if (!question) return null;
  const answer = (yes: boolean): void => {
    useOpenQuestion.setState(null, true);
    question.resolve(yes);
  };
  return (
    <Sheet
      visible
      title={question.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={question.confirmLabel}
            variant={question.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={question.cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={() => answer(false)}
          />
        </>
      }
    >
      {question.message ? <Text>{question.message}</Text> : null}
    </Sheet>
  );
}
