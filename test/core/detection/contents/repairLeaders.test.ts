import { repairLeaders } from '@/core/detection/contents/repairLeaders';
import { buildPage } from '@/test/fixtures/documentText';

describe('repairLeaders', () => {
  it.each([
    ['Spring tides. 2... ee eee 14', 'Spring tides ..... 14'],
    ['Spring tides... 6 ee ee', 'Spring tides .....'],
    ['Spring tides.....c:ccssesessees14', 'Spring tides ..... 14'],
    ['Spring tides wsssscsssssrsenyre 14', 'Spring tides ..... 14'],
    ['Assessments of successes 14', 'Assessments of successes 14'],
    ['The tide turns at 14', 'The tide turns at 14'],
  ])('reads "%s" as "%s"', (text, expected) => {
    expect(repairLeaders(buildPage([{ text }]).lines[0]).text).toBe(expected);
  });
});
