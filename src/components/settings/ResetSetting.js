import { useState } from 'react';
import { useRefreshReminders, useToast } from '../../hooks/contexts.js';
import { useSave } from '../../hooks/useSave.js';
import { resetProgress } from '../../storage/cards.js';
import { KINDS } from '../../study/cards.js';
import Button from '../Button.js';
import ConfirmDialog from '../ConfirmDialog.js';
import SettingLine from './SettingLine.js';

const nameOf = (choice) => (choice === 'all' ? 'all' : `${choice}s`);

const lossOf = (choice) =>
  choice === 'all'
    ? 'This deletes every card, review and star, your streak and your calendar. Settings stay.'
    : `This deletes your ${choice} cards, their reviews and your starred ${choice}s. Your streak stays.`;

export default function ResetSetting() {
  const save = useSave();
  const showToast = useToast();
  const refreshReminders = useRefreshReminders();
  const [pending, setPending] = useState(null);

  async function reset(choice) {
    if (!(await save((store) => resetProgress(store, choice)))) return;
    refreshReminders();
    showToast('Progress was reset.');
  }

  return (
    <SettingLine name="Reset progress">
      {[...KINDS, 'all'].map((choice) => (
        <Button
          key={choice}
          title={nameOf(choice)}
          label={`Reset ${nameOf(choice)}`}
          look="outlined"
          onPress={() => setPending(choice)}
        />
      ))}
      {pending && (
        <ConfirmDialog
          title={`Reset ${nameOf(pending)}?`}
          message={`${lossOf(pending)} It cannot be undone.`}
          action="Reset"
          isDestructive
          onConfirm={() => reset(pending)}
          onClose={() => setPending(null)}
        />
      )}
    </SettingLine>
  );
}
