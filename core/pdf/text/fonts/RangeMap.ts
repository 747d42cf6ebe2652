interface CodeRange<Value> {
  firstCode: number;
  lastCode: number;
  value: Value;
}

/** Finds the range of a character code. Ranges are not expanded, since one can span 2^32 codes. */
export class RangeMap<Value> {
  private readonly singleCodeRanges = new Map<number, CodeRange<Value>>();
  private readonly ranges: CodeRange<Value>[] = [];
  private isSorted = true;

  addRange(firstCode: number, lastCode: number, value: Value): void {
    const range = { firstCode, lastCode, value };
    if (firstCode === lastCode) {
      this.singleCodeRanges.set(firstCode, range);
    } else {
      if (firstCode < (this.ranges.at(-1)?.firstCode ?? 0)) this.isSorted = false;
      this.ranges.push(range);
    }
  }

  /** A range of a single code takes precedence over a longer one. */
  findRange(code: number): CodeRange<Value> | undefined {
    return this.singleCodeRanges.get(code) ?? this.searchRanges(code);
  }

  listValues(): Value[] {
    return [...this.singleCodeRanges.values(), ...this.ranges].map((range) => range.value);
  }

  private searchRanges(code: number): CodeRange<Value> | undefined {
    if (!this.isSorted) {
      this.ranges.sort((first, second) => first.firstCode - second.firstCode);
      this.isSorted = true;
    }
    let lowIndex = 0;
    let highIndex = this.ranges.length - 1;
    while (lowIndex <= highIndex) {
      const index = (lowIndex + highIndex) >>> 1;
      const range = this.ranges[index];
      if (range === undefined || code < range.firstCode) highIndex = index - 1;
      else if (code > range.lastCode) lowIndex = index + 1;
      else return range;
    }
    return undefined;
  }
}
