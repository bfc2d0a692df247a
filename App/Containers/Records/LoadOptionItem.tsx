import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { ChangeList } from '../../Components/Form/ChangeList';
import { ToggleRow } from '../../Components/Form/ToggleRow';
import { formatCount } from '../../Helpers/formatCount';
import type { LoadOption } from '../../Models/Records/LoadOption';

const UNSAVED_EDITS_WARNING = 'Replaces your unsaved edits in this section.';

interface LoadOptionItemProps {
  option: LoadOption;
  isChosen: boolean;
  hasUnsavedEdits: boolean;
  onChange: (isChosen: boolean) => void;
}

export function LoadOptionItem({
  option: { title, changes, optInReason },
  isChosen,
  hasUnsavedEdits,
  onChange,
}: LoadOptionItemProps): ReactElement {
  const description = optInReason ?? formatCount(changes.length, 'difference');
  return (
    <View>
      <ToggleRow
        role="checkbox"
        label={title}
        accessibilityLabel={[
          title,
          description,
          ...(hasUnsavedEdits ? [UNSAVED_EDITS_WARNING] : []),
        ].join(', ')}
        detail={
          <>
            <AppText variant="small" color="textSecondary">
              {description}
            </AppText>
            {hasUnsavedEdits && (
              <AppText variant="small" weight="medium" color="warning">
                {UNSAVED_EDITS_WARNING}
              </AppText>
            )}
          </>
        }
        isChecked={isChosen}
        onChange={onChange}
      />
      <ChangeList changes={changes} />
    </View>
  );
}
