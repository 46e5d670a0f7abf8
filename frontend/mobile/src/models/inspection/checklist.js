import SECTIONS from '@/assets/checklist/delivery.json';

export const itemsOf = ({ sections }) => sections.flatMap(({ items }) => items);

const ITEM_COUNT = itemsOf({ sections: SECTIONS }).length;

export const STATUS_LABELS = { pass: 'Pass', fail: 'Fail', na: 'N/A' };

const BLANK_MARK = { status: null, note: null, photoName: null };

/** A note or a photo says that something is amiss, so only these may be passed in one go. */
export const isUntouched = ({ status, note, photoName }) =>
  !status && !note && !photoName;

/** Counts marks by status. An item without one is unchecked, and never counts as passed. */
export function tallyOf(marks, total = ITEM_COUNT) {
  const count = wanted =>
    marks.filter(({ status }) => status === wanted).length;
  const [pass, fail, na] = ['pass', 'fail', 'na'].map(count);
  const checked = pass + fail + na;
  return { total, checked, unchecked: total - checked, pass, fail, na };
}

/** The whole checklist with a report's marks filled in: `{tally, sections, failures}`. */
export function checklistWith(marks) {
  const markOf = new Map(marks.map(mark => [mark.itemNo, mark]));
  const sections = SECTIONS.map(section => {
    const items = section.items.map(item => ({
      ...BLANK_MARK,
      ...markOf.get(item.itemNo),
      ...item,
      sectionId: section.id,
    }));
    return { ...section, items, tally: tallyOf(items, items.length) };
  });
  return {
    sections,
    tally: tallyOf(marks),
    failures: itemsOf({ sections }).filter(({ status }) => status === 'fail'),
  };
}
