import {CARD_ASPECT} from '../../models/cards/wallet';
import {type Block, type Field, GRID_COLUMNS} from './form';
import {
  type Box,
  CONTENT_WIDTH,
  filled,
  type Materials,
  moved,
  overlaid,
  paragraph,
  space,
  stacked,
  STYLES,
  type TextStyle,
} from './marks';

/** A strip across the page. Pages break only between strips. */
export interface Strip extends Box {
  /** Printed above the strip when a page break parts it from its table's head. */
  head?: Box;
}

const GUTTER = 12;
const RULE = 0.5;
const PANEL_PADDING = {x: 8, y: 6};
/** A card photographed upright fills only part of the picture, so gets more height. */
const MAX_PHOTO_HEIGHT = 290;

function across<Cell extends {span: number}>(
  cells: Cell[],
  draw: (cell: Cell, width: number) => Box,
): Box {
  const step = (CONTENT_WIDTH + GUTTER) / GRID_COLUMNS;
  let column = 0;
  return overlaid(
    cells.map(cell => {
      const x = column * step;
      column += cell.span;
      return moved(draw(cell, cell.span * step - GUTTER), x, 0);
    }),
  );
}

function gridRows(fields: Field[]): Field[][] {
  const rows: Field[][] = [];
  let free = 0;
  for (const field of fields) {
    if (field.span > free) {
      rows.push([]);
      free = GRID_COLUMNS;
    }
    rows.at(-1)?.push(field);
    free -= field.span;
  }
  return rows;
}

function photoBox(photoId: string, width: number, {sizeOf}: Materials): Box {
  const size = sizeOf(photoId);
  if (size === null) {
    const frame = {x: 0, y: 0, width, height: width / CARD_ASPECT};
    return {
      height: frame.height,
      marks: [{kind: 'outline', ink: 'rule', ...frame}],
    };
  }
  const scale = Math.min(width / size.width, MAX_PHOTO_HEIGHT / size.height);
  const frame = {
    x: 0,
    y: 0,
    width: size.width * scale,
    height: size.height * scale,
  };
  return {
    height: frame.height,
    marks: [
      {kind: 'outline', ink: 'hairline', ...frame},
      {kind: 'photo', photoId, ...frame},
    ],
  };
}

export function stripsOf(block: Block, materials: Materials): Strip[] {
  const write = (text: string, style: TextStyle, width = CONTENT_WIDTH): Box =>
    paragraph(text, style, width, materials);
  const label = (field: {label: string}, width: number): Box =>
    write(field.label, STYLES.label, width);
  const entry = (
    {value}: Field,
    width: number,
    style: TextStyle = STYLES.value,
  ): Box =>
    value === null
      ? moved(filled(width, RULE, 'rule'), 0, style.lineHeight)
      : write(value, style, width);
  const labelled = (field: Field, width: number, style?: TextStyle): Box =>
    stacked([label(field, width), entry(field, width, style)]);

  switch (block.kind) {
    case 'fields':
      return gridRows(block.fields).map(row =>
        moved(across(row, labelled), 0, 6),
      );

    case 'figures': {
      const {x, y} = PANEL_PADDING;
      const figures = across(block.fields, (field, width) =>
        labelled(field, width, STYLES.figure),
      );
      const panel = filled(
        CONTENT_WIDTH + 2 * x,
        figures.height + 2 * y,
        'panel',
      );
      return [
        moved(overlaid([moved(panel, -x, 0), moved(figures, 0, y)]), 0, 8),
      ];
    }

    case 'table': {
      const head = moved(across(block.rows[0] ?? [], label), 0, 6);
      const divider = moved(filled(CONTENT_WIDTH, RULE, 'hairline'), 0, 3);
      return block.rows.map((row, index) =>
        index === 0
          ? stacked([head, across(row, entry)])
          : {...stacked([divider, space(3), across(row, entry)]), head},
      );
    }

    case 'note':
      return [moved(write(block.text, STYLES.body), 0, 5)];

    case 'card':
      return [
        stacked([
          space(10),
          write(block.title, STYLES.value),
          across(
            block.sides.map(side => ({...side, span: GRID_COLUMNS / 2})),
            ({caption, photoId}, width) =>
              stacked([
                write(caption, STYLES.label, width),
                space(3),
                photoBox(photoId, width, materials),
              ]),
          ),
        ]),
      ];

    case 'signature':
      return [
        stacked([
          space(5),
          write(block.statement, STYLES.body),
          space(26),
          across(
            block.labels.map(text => ({
              label: text,
              span: GRID_COLUMNS / block.labels.length,
            })),
            (line, width) =>
              stacked([
                filled(width, RULE, 'text'),
                space(2),
                label(line, width),
              ]),
          ),
        ]),
      ];
  }
}
