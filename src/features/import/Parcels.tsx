import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { contains } from '@/domain/geometry';
import type { ImportReport, Parcel } from '@/domain/imports';
import { sumOf } from '@/domain/totals';
import { Lands, MapCanvas, StillMap, useMyPosition, type Frame } from '@/parts/map';

import { Headline } from './Outcome';
import { useImportWords } from './useImportWords';

const FILL = { flex: 1 };
/** A longer file is a whole municipality, of which few parcels are the farm's. */
const TICKED_UP_TO = 200;

/** The parcels that could be added, and which of them the user has ticked. */
export function useTicks(report: ImportReport | undefined) {
  const [chosen, setChosen] = useState<{ sheet: string | undefined; rows: ReadonlySet<number> }>();
  const skipped = new Set(report?.skipped.map(({ row }) => row));
  const offered = (report?.parcels ?? []).filter(({ row }) => !skipped.has(row));
  const sheet = report?.layout?.sheet;
  const rows = chosen?.sheet === sheet ? chosen?.rows : undefined;
  return {
    offered,
    ticked: offered.filter(({ row }) => rows?.has(row) ?? offered.length <= TICKED_UP_TO),
    tick: (parcels: Parcel[]) => setChosen({ sheet, rows: new Set(parcels.map(({ row }) => row)) }),
  };
}

type Ticks = ReturnType<typeof useTicks>;

const cornersOf = (parcels: Parcel[]) => parcels.flatMap(({ polygon }) => polygon);

const toggled = ({ ticked }: Ticks, parcel: Parcel) =>
  ticked.includes(parcel) ? ticked.filter((other) => other !== parcel) : [...ticked, parcel];

function Outlines({ frame, offered, ticked }: Ticks & { frame: Frame }) {
  return (
    <>
      <Lands frame={frame} kind="otherPlot" lands={offered} />
      <Lands frame={frame} kind="ticked" lands={ticked} />
    </>
  );
}

function TickDock({ offered, ticked, tick, onClose }: Ticks & { onClose: () => void }) {
  const t = useT();
  const all = ticked.length === offered.length;
  return (
    <>
      <Text role="status" variant="label" className="text-center">
        {t('importing.parcels.ticked', { ticked: ticked.length, all: offered.length })}
      </Text>
      <View className="flex-row gap-2">
        <Button
          kind="secondary"
          className="flex-1"
          label={t(all ? 'importing.parcels.none' : 'importing.parcels.all')}
          onPress={() => tick(all ? [] : offered)}
        />
        <Button className="flex-1" label={t('common.done')} onPress={onClose} />
      </View>
    </>
  );
}

function ParcelMap({ onClose, ...ticks }: Ticks & { onClose: () => void }) {
  const t = useT();
  const { offered, tick } = ticks;
  const [fit] = useState(() => cornersOf(offered));
  const position = useMyPosition(false);
  return (
    <Sheet
      title={t('importing.parcels.title')}
      onClose={onClose}
      dock={<TickDock {...ticks} onClose={onClose} />}
    >
      <View style={FILL}>
        <MapCanvas
          fit={fit}
          position={position}
          note={<Text variant="secondary">{t('importing.parcels.tap')}</Text>}
          onTap={(place) => {
            const parcel = offered.find((land) => contains(land, place));
            if (parcel) tick(toggled(ticks, parcel));
          }}
          draw={(frame) => <Outlines frame={frame} {...ticks} />}
        />
      </View>
    </Sheet>
  );
}

/** Where the file's parcels lie, and the choice among them: on a map, or by name. */
export function Parcels(ticks: Ticks) {
  const t = useT();
  const format = useFormat();
  const { area, place } = useImportWords();
  const [open, setOpen] = useState<'map' | 'list'>();
  const { offered, ticked, tick } = ticks;
  const close = () => setOpen(undefined);
  const corner = offered[0]?.polygon[0];
  if (!corner)
    return <Headline caption={t('importing.toAdd')} figure={t('importing.nothingNew')} />;

  const outlined = ticked.filter(({ outlinesPlot }) => outlinesPlot).length;
  const movedBy = ({ areaM2, originalAreaM2 = areaM2 }: Parcel) => areaM2 - originalAreaM2;
  const shareMoved = (parcel: Parcel) => Math.abs(movedBy(parcel) / parcel.areaM2);
  const simplified = ticked.filter(({ originalAreaM2 }) => originalAreaM2 !== undefined);
  const simplifying = t('importing.parcels.simplified', {
    count: simplified.length,
    squareMetres: format.number(Math.abs(sumOf(simplified, movedBy)), 0),
    percent: format.number(Math.max(0, ...simplified.map(shareMoved)) * 100, 2),
  });

  return (
    <>
      <Headline
        caption={t('importing.toAdd')}
        figure={t('importing.parcels.plots', { count: ticked.length })}
      >
        <Text>{`${area(sumOf(ticked, ({ areaM2 }) => areaM2))} · ${place(corner)}`}</Text>
      </Headline>
      <StillMap
        label={t('importing.parcels.map')}
        fit={cornersOf(offered)}
        draw={(frame) => <Outlines frame={frame} {...ticks} />}
      />
      <Button
        kind="outline"
        icon="map"
        label={t('importing.parcels.onMap')}
        onPress={() => setOpen('map')}
      />
      <Button
        kind="outline"
        icon="check"
        label={t('importing.parcels.inList')}
        onPress={() => setOpen('list')}
      />
      <Notice message={outlined > 0 && t('importing.notes.outlined', { count: outlined })} />
      <Notice message={simplified.length > 0 && simplifying} />
      {open === 'map' && <ParcelMap {...ticks} onClose={close} />}
      {open === 'list' && (
        <OptionSheet
          title={t('importing.parcels.title')}
          options={offered.map(({ row, name, reference, areaM2 }) => ({
            value: row,
            label: name,
            detail:
              reference && reference !== name ? `${area(areaM2)} · ${reference}` : area(areaM2),
          }))}
          chosen={ticked.map(({ row }) => row)}
          onPick={(picked) =>
            offered
              .filter(({ row }) => row === picked)
              .forEach((parcel) => tick(toggled(ticks, parcel)))
          }
          onClose={close}
          dock={<TickDock {...ticks} onClose={close} />}
        />
      )}
    </>
  );
}
