import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { t } from '../i18n/text';
import { Button, type Action } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Inline } from './layout';
import { ModalLayer, ModalStackProvider, ScreenLayer } from './ModalLayer';
import { ScrollContainer } from './ScrollContainer';
import { FittedText, Text } from './Text';
import { space } from './theme';
import { SetToastAnchorContext, Toast } from './Toast';

interface Question<Answer> {
  title: string;
  message: string;
  answers: { value: Answer; label: string; danger?: boolean }[];
  cancelLabel?: string;
}

interface Feedback {
  /** A passing message, with an action such as Undo. It outlives the screen that showed it. */
  notify(text: string, action?: Action): void;
  /** Resolves with the chosen answer, or with null when cancelled. */
  ask<const Answer>(question: Question<Answer>): Promise<Answer | null>;
  confirm(question: Omit<Question<true>, 'answers'> & { label: string; danger?: boolean }): Promise<boolean>;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('There is no FeedbackProvider');
  return feedback;
}

interface OpenQuestion {
  title: string;
  message: string;
  cancel: Action;
  answers: Action[];
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [notice, setNotice] = useState<{ key: number; text: string; action?: Action } | null>(null);
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const [toastAnchorY, setToastAnchorY] = useState<number>();

  const feedback = useMemo((): Feedback => {
    function ask<Answer>({ answers, cancelLabel, ...words }: Question<Answer>): Promise<Answer | null> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const answering = (value: Answer | null) => (): void => {
          setQuestion(null);
          resolve(value);
        };
        setQuestion({
          ...words,
          cancel: { label: cancelLabel ?? t('common.cancel'), onPress: answering(null) },
          answers: answers.map(({ value, ...look }) => ({ ...look, onPress: answering(value) })),
        });
      });
    }
    return {
      ask,
      notify: (text, action) => setNotice((last) => ({ key: (last?.key ?? 0) + 1, text, action })),
      confirm: async ({ label, danger, ...words }) =>
        (await ask({ ...words, answers: [{ value: true, label, danger }] })) ?? false,
    };
  }, []);

  return (
    <FeedbackContext value={feedback}>
      <SetToastAnchorContext value={setToastAnchorY}>
        <ModalStackProvider>
          <DoubleTapGuard>
            {/* Sheets open in this host, so that they can ask and notify, and stay under what they show. */}
            <Portal.Host>
              <ScreenLayer>{children}</ScreenLayer>
            </Portal.Host>
            {question && <QuestionDialog {...question} />}
            {notice && (
              <Toast
                key={notice.key}
                text={notice.text}
                action={notice.action}
                anchorY={toastAnchorY}
                onDismiss={() => setNotice((last) => (last === notice ? null : last))}
              />
            )}
          </DoubleTapGuard>
        </ModalStackProvider>
      </SetToastAnchorContext>
    </FeedbackContext>
  );
}

function QuestionDialog({ title, message, cancel, answers }: OpenQuestion): ReactNode {
  return (
    <ModalLayer>
      <Dialog visible onDismiss={cancel.onPress} style={styles.dialog}>
        <ScrollContainer role="alertdialog" aria-label={title} contentContainerStyle={styles.question}>
          <Text kind="title" role="heading" maxFontSizeMultiplier={1.7}>
            {title}
          </Text>
          <FittedText inset={2 * (space.lg + space.xl)} tone="quiet">
            {message}
          </FittedText>
          <Inline style={answers.length > 1 ? styles.stackedAnswers : styles.answers}>
            {(answers.length > 1 ? [...answers, cancel] : [cancel, ...answers]).map((answer) => (
              <Button key={answer.label} emphasis="low" {...answer} />
            ))}
          </Inline>
        </ScrollContainer>
      </Dialog>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  // On iOS, Paper applies `maxHeight` to a view inside the dialog, so less than 100% would clip the buttons.
  dialog: { flexShrink: 1, maxHeight: '100%', marginHorizontal: space.lg, marginVertical: space.xl },
  question: { paddingHorizontal: space.xl, paddingBottom: space.md, gap: space.md },
  answers: { justifyContent: 'flex-end' },
  stackedAnswers: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end' },
});
