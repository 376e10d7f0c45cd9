import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { StillMap } from '@/parts/map';

import { ShapeEditor, type Shape } from './ShapeEditor';
import { useSketch } from './useSketch';

interface Props extends ComponentProps<typeof FormScreen> {
  shape: Shape;
  isSaved: boolean;
  /** Opens a saved shape on its drawing. */
  drawFirst?: boolean;
}

/**
 * Two steps, the drawing and then the fields, since a map inside a scrolling form is too small to
 * draw on and fights it for every swipe. A saved shape opens on its fields.
 */
export function ShapeForm({ shape, isSaved, drawFirst, children, ...screen }: Props) {
  const t = useT();
  const { kind, points } = shape;
  const { changed, resumed, discard } = screen.form;
  const [drawing, setDrawing] = useState(
    !isSaved || drawFirst || Boolean(resumed && shape.problem),
  );
  const [resumedPoints] = useState(resumed && points);
  const sketch = useSketch(points, isSaved && points.length > 0, shape.onChange);
  if (drawing) {
    return (
      <ShapeEditor
        {...shape}
        sketch={sketch}
        changed={changed}
        onDiscard={discard}
        title={screen.title}
        justResumed={points === resumedPoints}
        onDone={() => {
          if (points.length > 0) sketch.close();
          setDrawing(false);
        }}
      />
    );
  }
  const draw = () => setDrawing(true);
  return (
    <FormScreen {...screen}>
      {children}
      {points.length === 0 ? (
        <Button kind="outline" icon="pencil" label={t('plots.drawBoundary')} onPress={draw} />
      ) : (
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="strong">
              {t('plots.points', { count: points.length, measure: shape.measure(points) })}
            </Text>
            <Button kind="outline" icon="pencil" label={t('plots.redraw')} onPress={draw} />
          </View>
          <StillMap
            label={t(`plots.shapes.${kind}`)}
            fit={kind === 'plot' ? points : [...points, ...shape.around]}
            draw={(frame) => shape.draw(frame, points)}
          />
        </View>
      )}
    </FormScreen>
  );
}
