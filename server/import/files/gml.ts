import type { Document, Element } from '@xmldom/xmldom';
import type { Feature, Position } from 'geojson';

const named = (parent: Document | Element, ...names: string[]) =>
  names.flatMap((name) => [...parent.getElementsByTagNameNS('*', name)]);

const childrenOf = (parent: Element) =>
  [...parent.childNodes].filter((node): node is Element => node.nodeType === node.ELEMENT_NODE);

function inherited(element: Element | null, attribute: string): string | null {
  if (!element?.getAttribute) return null;
  return element.getAttribute(attribute) || inherited(element.parentNode as Element, attribute);
}

const numbersIn = (text: string) =>
  text
    .trim()
    .split(/[\s,]+/)
    .map(Number);

function ringOf(boundary: Element): Position[] {
  return named(boundary, 'posList', 'pos', 'coordinates').flatMap((list) => {
    const text = list.textContent ?? '';
    if (list.localName === 'coordinates') return text.trim().split(/\s+/).map(numbersIn);
    const numbers = numbersIn(text);
    const size = Number(inherited(list, 'srsDimension')) === 3 ? 3 : 2;
    return Array.from({ length: numbers.length / size }, (_, at) =>
      numbers.slice(at * size, at * size + 2),
    );
  });
}

function featureOf(element: Element): Feature {
  const coordinates = named(element, 'PolygonPatch', 'Polygon').map((surface) =>
    named(surface, 'exterior', 'outerBoundaryIs', 'interior', 'innerBoundaryIs').map(ringOf),
  );
  const plain = childrenOf(element).filter((child) => childrenOf(child).length === 0);
  return {
    type: 'Feature',
    geometry: { type: 'MultiPolygon', coordinates },
    properties: Object.fromEntries(
      plain.map((child) => [String(child.localName), child.textContent] as const),
    ),
  };
}

/** The surfaces of a feature collection, as the cadastres publish them under INSPIRE. */
export function readGml(document: Document) {
  const members = named(document, 'member', 'featureMember', 'featureMembers');
  const [surface = null] = named(document, 'PolygonPatch', 'Polygon');
  const [envelope = null] = named(document, 'Envelope', 'Box');
  const system = inherited(surface, 'srsName') ?? inherited(envelope, 'srsName') ?? undefined;
  return {
    features: members.flatMap(childrenOf).map(featureOf),
    system,
    // Named by URN or URI, a system keeps its official order of axes.
    latitudeFirst: /^urn:|\/def\/crs\//i.test(system ?? '') && !/CRS84/i.test(system ?? ''),
  };
}
