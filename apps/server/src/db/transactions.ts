import { isPostgres, type Database } from "./database";

type Work<Result> = (transaction: Database) => Promise<Result>;

/**
 * Runs `work` all or nothing, joining the transaction if `db` is one. Query only through the
 * argument: on SQLite the outer `db` waits for this very transaction. SQLite locks the whole
 * database; for PostgreSQL, read what you will change with `.forUpdate()`, which SQLite ignores.
 */
export function writeTransaction<Result>(db: Database, work: Work<Result>): Promise<Result> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

interface Job {
  /** Does the work. The function that it returns settles the caller's promise, after the commit. */
  run: Work<() => void>;
  fail(error: unknown): void;
}

const waitingJobs = new WeakMap<Database, Job[]>();

/**
 * A write transaction for frequent, small work. On SQLite, all that start in one turn of the event
 * loop share one commit, and so one sync to disk. If one of them fails, the others run again.
 * PostgreSQL groups its syncs by itself.
 */
export function sharedTransaction<Result>(db: Database, work: Work<Result>): Promise<Result> {
  if (db.isTransaction || isPostgres(db)) return writeTransaction(db, work);
  return new Promise((resolve, fail) => {
    const jobs = waitingJobs.get(db) ?? startGroup(db);
    jobs.push({ run: (trx) => work(trx).then((result) => () => resolve(result)), fail });
  });
}

function startGroup(db: Database): Job[] {
  const jobs: Job[] = [];
  waitingJobs.set(db, jobs);
  setImmediate(() => {
    waitingJobs.delete(db);
    void commitTogether(db, jobs);
  });
  return jobs;
}

async function commitTogether(db: Database, jobs: Job[]): Promise<void> {
  let running: Job | undefined;
  try {
    const replies = await writeTransaction(db, async (trx) => {
      const finished = [];
      for (running of jobs) finished.push(await running.run(trx));
      running = undefined;
      return finished;
    });
    for (const reply of replies) reply();
  } catch (error) {
    // One job's failure is its own. A failure to begin or commit is everyone's.
    const failed = running ? [running] : jobs;
    for (const job of failed) job.fail(error);
    const others = running ? jobs.filter((job) => job !== running) : [];
    if (others.length > 0) await commitTogether(db, others);
  }
}
