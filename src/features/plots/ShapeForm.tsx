import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { Lines, StillMap } from '@/parts/map';

import { ShapeEditor, type Shape } from './ShapeEditor';

interface Props extends ComponentProps<typeof FormScreen> {
  shape: Shape;
}

/**
 * Two steps, the drawing and then the fields, since a map inside a scrolling form is too small to
 * draw on and fights it for every swipe. A saved shape opens on its fields.
 */
export function ShapeForm({ shape, children, ...screen }: Props) {
  const t = useT();
  const { kind, points } = shape;
  const { changed, resumed, discard } = screen.form;
  const [drawing, setDrawing] = useState(points.length === 0 || resumed !== undefined);
  const [resumedPoints] = useState(resumed && points);
  if (drawing) {
    return (
      <ShapeEditor
        {...shape}
        changed={changed}
        onDiscard={discard}
        title={screen.title}
        justResumed={points === resumedPoints}
        onDone={() => setDrawing(false)}
      />
    );
  }
  return (
    <FormScreen {...screen}>
      {children}
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong">
            {t('plots.points', { count: points.length, measure: shape.measure(points) })}
          </Text>
          <Button
            kind="outline"
            icon="pencil"
            label={t('plots.redraw')}
            onPress={() => setDrawing(true)}
          />
        </View>
        <StillMap
          label={t(`plots.shapes.${kind}`)}
          fit={kind === 'plot' ? points : [...points, ...shape.around]}
          draw={(frame) => (
            <>
              {shape.surroundings(frame)}
              <Lines frame={frame} kind={kind} lines={[points]} />
            </>
          )}
        />
      </View>
    </FormScreen>
  );
}
