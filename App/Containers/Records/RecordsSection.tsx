import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../Components/ListRow';
import { RowGroup } from '../../Components/RowGroup';
import { SectionTitle } from '../../Components/SectionTitle';
import { LoadSettingsRow } from './LoadSettingsRow';
import { SaveSettingsRow } from './SaveSettingsRow';

export function RecordsSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>Records</SectionTitle>
      <RowGroup>
        <ListRow
          leading="file-document-outline"
          title="Commissioning report"
          onPress={() => navigation.navigate('Report')}
        />
        <SaveSettingsRow />
        <LoadSettingsRow />
      </RowGroup>
    </>
  );
}
