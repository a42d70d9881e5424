import { useState } from 'react';
import { IconButton, Loaded, Screen, toast } from '@/components/kit';
import { type Message, useChat } from '@/hooks/assistant';
import { describeError, useT } from '@/locales';
import { Composer } from './composer/Composer';
import { Feed } from './Feed';
import { SuggestionChips, SuggestionSheet, Welcome } from './Suggestions';
import { TurnView } from './TurnView';

export function AssistantScreen() {
  const t = useT();
  const { history, turns, send, retry } = useChat();
  const [isSuggesting, setSuggesting] = useState(false);
  const newest = turns.at(-1);
  const { choices, form, draft } = newest?.reply ?? {};
  const isSettled = newest?.reply && (draft ? newest.outcome !== null : !choices && !form);

  function pick(message: Message) {
    setSuggesting(false);
    send(message).catch((error) => toast(describeError(t, error), 'error'));
  }

  return (
    <Screen
      fill
      title={t('assistant.title')}
      query={history}
      actions={
        <IconButton
          icon="bulb-outline"
          label={t('assistant.whatToAsk')}
          onPress={() => setSuggesting(true)}
        />
      }
      footer={<Composer onSend={send} />}
    >
      <Feed
        history={history}
        turns={turns}
        turn={(turn) => (
          <TurnView
            turn={turn}
            isNewest={turn === newest}
            onSend={send}
            onPick={pick}
            onRetry={() => retry(turn)}
          />
        )}
      >
        {!newest && <Loaded query={history}>{() => <Welcome onPick={pick} />}</Loaded>}
        {isSettled && <SuggestionChips onPick={pick} except={newest.text} />}
      </Feed>
      {isSuggesting && <SuggestionSheet onPick={pick} onClose={() => setSuggesting(false)} />}
    </Screen>
  );
}
