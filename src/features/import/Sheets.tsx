import { Button } from '@/components/Button';
import { SelectField } from '@/components/form/SelectField';
import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { ALL_SHEETS, type ImportChoices, type Layout } from '@/domain/imports';

interface Props {
  layout: Layout;
  /** A map file's layers may each have their own coordinates, so they come in one at a time. */
  mayJoin: boolean;
  onChange: (choices: ImportChoices) => void;
}

/** Which of a file's sheets or layers is read, and which others are worth reading. */
export function Sheets({ layout: { sheets, sheet, unreadSheets }, mayJoin, onChange }: Props) {
  const t = useT();
  if (sheets.length < 2) return null;
  const count = unreadSheets.length;
  const all = { value: ALL_SHEETS, label: t('importing.allSheets') };
  return (
    <>
      <SelectField
        label={t('importing.choices.sheet')}
        value={sheet}
        options={[
          ...(mayJoin ? [all] : []),
          ...sheets.map((name) => ({ value: name, label: name })),
        ]}
        onChange={(chosen) => onChange({ sheet: chosen })}
      />
      <Notice
        tone="warning"
        message={
          count > 0 && t('importing.unreadSheets', { count, names: unreadSheets.join(', ') })
        }
      />
      {count > 0 && mayJoin && sheet !== ALL_SHEETS && (
        <Button
          kind="outline"
          label={t('importing.takeAllSheets')}
          onPress={() => onChange({ sheet: ALL_SHEETS })}
        />
      )}
    </>
  );
}
