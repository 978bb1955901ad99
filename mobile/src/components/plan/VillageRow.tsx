import { shortenTownName } from '@vieiro/common/routes/routeStages';
import type { PathVillage } from '@vieiro/common/walk/path';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { VillageOptions } from '../walk/VillageOptions';

interface VillageRowProps {
  label: string;
  Icon: LucideIcon;
  value: PathVillage;
  villages: PathVillage[];
  suggestions: PathVillage[];
  onChange: (village: PathVillage) => void;
}

/** A row that shows a village and opens the choice of another. */
export function VillageRow({ Icon, value, onChange, ...optionProps }: VillageRowProps): ReactNode {
  const { label } = optionProps;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        Icon={Icon}
        title={label}
        detail={shortenTownName(value.name)}
        onPress={() => setIsPicking(true)}
      />
      <Sheet title={label} isVisible={isPicking} onClose={() => setIsPicking(false)}>
        <VillageOptions
          {...optionProps}
          selectedKm={value.km}
          onSelect={(village) => {
            onChange(village);
            setIsPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
