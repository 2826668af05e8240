const MOST_LISTED = 200;

/** Why a row can't be used. Not an Error: a file may hold a great many, and none needs a stack. */
export class RowProblem {
  constructor(code, details = {}) {
    Object.assign(this, { code, ...details });
  }
}

/** Counts every problem, and keeps those with the lowest line numbers. */
export function problemList({ listed = [], count = 0 } = {}) {
  function trim() {
    listed.sort((a, b) => a.line - b.line).splice(MOST_LISTED);
  }

  return {
    add(line, problem) {
      count += 1;
      if (listed.push({ line, ...problem }) > 2 * MOST_LISTED) trim();
    },

    /** Runs `read`, and lists the RowProblem that it throws. True when it threw none. */
    attempt(line, read) {
      try {
        read();
        return true;
      } catch (problem) {
        if (!(problem instanceof RowProblem)) throw problem;
        this.add(line, problem);
        return false;
      }
    },

    summary() {
      trim();
      return { listed, count };
    },
  };
}
