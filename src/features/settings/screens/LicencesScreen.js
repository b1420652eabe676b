import { useState } from 'react';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { StackHeader } from '@/shared/components/StackHeader';
import { Text } from '@/shared/components/Text';
import licences from '../licences.json';

export function LicencesScreen() {
  const { packages, paragraphs } = licences;
  const [openPackage, setOpenPackage] = useState(null);

  function renderPackage({ item, index }) {
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === packages.length - 1}>
        <ListRow
          title={item.name}
          subtitle={item.licence}
          hasChevron
          onPress={() => setOpenPackage(item)}
        />
      </RowGroupItem>
    );
  }

  return (
    <>
      <ListScreen
        header={<StackHeader title="Licences" />}
        listHeader={
          <Text variant="caption">Leeway is built with these open-source fonts and libraries.</Text>
        }
        items={packages}
        keyExtractor={(item) => item.name}
        renderItem={renderPackage}
      />
      {openPackage && (
        <Sheet
          title={openPackage.name}
          subtitle={openPackage.licence}
          onClose={() => setOpenPackage(null)}
        >
          {openPackage.paragraphIndexes.map((paragraphIndex, index) => (
            <Text key={index} variant="caption">
              {paragraphs[paragraphIndex]}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
