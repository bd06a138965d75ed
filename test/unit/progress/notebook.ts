// A second set of books, kept day by day with no caches, bitmasks or code from the app.

export const shift = (day, count) => new Date(Date.parse(day) + count * 864e5).toISOString().slice(0, 10);

function span(first, last) {
  const days = [];
  for (let day = first; day <= last; day = shift(day, 1)) days.push(day);
  return days;
}

const TASK_XP = { low: 10, medium: 20, high: 40 };

const sum = (entries) => entries.reduce((total, { xp }) => total + xp, 0);

export class Notebook {
  habits = [];
  tasks = [];
  /** What has been paid and still stands. */
  paid = [];

  constructor(public today) {}

  pay(kind, id, xp, day = this.today) {
    this.paid.push({ kind, id, xp, day });
  }

  paidFor(kind) {
    return this.paid.filter((entry) => entry.kind === kind);
  }

  isPaid(id, day = undefined) {
    return this.paid.some((entry) => entry.id === id && entry.day === (day ?? entry.day));
  }

  passDay() {
    this.today = shift(this.today, 1);
    for (const { plans, weekdays, paused } of this.habits) plans[this.today] = { weekdays, paused };
  }

  addHabit(id, weekdays) {
    const plan = { weekdays, paused: false };
    this.habits.push({ id, madeOn: this.today, ...plan, plans: { [this.today]: plan } });
  }

  firstDayOf({ id, madeOn }) {
    return [madeOn, ...this.paid.filter((entry) => entry.id === id).map(({ day }) => day)].sort()[0];
  }

  tick(habit, day, done) {
    if (this.isPaid(habit.id, day) === done) return;
    if (done) {
      const first = this.firstDayOf(habit);
      for (const earlier of span(day, shift(first, -1))) habit.plans[earlier] = { ...habit.plans[first] };
      this.pay('habit', habit.id, 10, day);
    } else {
      this.paid = this.paid.filter((entry) => entry.id !== habit.id || entry.day !== day);
      if (day === this.today) habit.plans[day].paused = habit.paused;
    }
  }

  reschedule(habit, weekdays) {
    habit.weekdays = habit.plans[this.today].weekdays = weekdays;
  }

  setPaused(habit, paused) {
    habit.paused = paused;
    if (!paused || !this.isPaid(habit.id, this.today)) habit.plans[this.today].paused = paused;
  }

  move({ id, priority }, column) {
    if (column !== 'done') this.paid = this.paid.filter((entry) => entry.id !== id);
    else if (!this.isPaid(id)) this.pay('task', id, TASK_XP[priority]);
  }

  standing(habit) {
    let [streak, best, strength] = [0, 0, 0];
    const first = this.firstDayOf(habit);
    for (const day of Object.keys(habit.plans).sort()) {
      const { weekdays, paused } = habit.plans[day];
      const done = this.isPaid(habit.id, day);
      const isDue = day >= first && !paused && weekdays.includes(new Date(day).getUTCDay() || 7);
      if (!isDue || (day === this.today && !done)) continue;
      streak = done ? streak + 1 : 0;
      best = Math.max(best, streak);
      strength = strength * 0.9 + 0.1 * Number(done);
    }
    return { streak, best, strength };
  }

  get xp() {
    return sum(this.paid);
  }

  get level() {
    let [level, into] = [1, this.xp];
    for (; into >= 100 * level; level += 1) into -= 100 * level;
    return { level, into, needed: 100 * level };
  }

  /** The app says what each week asked for. Whether it was met is counted here. */
  payWeeks(challenges) {
    for (const { weekStart, type, target } of challenges) {
      const sunday = shift(weekStart, 6);
      const inWeek = (kind) => this.paidFor(kind).filter(({ day }) => day >= weekStart && day <= sunday);
      const count = {
        habitDays: new Set(inWeek('habit').map(({ day }) => day)).size,
        tasksDone: inWeek('task').length,
        focusMinutes: inWeek('focus').length * 25,
      }[type];
      if (sunday < this.today && count >= target && !this.isPaid(weekStart))
        this.pay('challenge', weekStart, 100, sunday);
    }
  }

  /** A code is its figure and its target, such as `streak14`. */
  payAchievements(codes) {
    const days = [...new Set(this.paid.map(({ day }) => day))];
    const figures = {
      streak: Math.max(0, ...this.habits.map((habit) => this.standing(habit).best)),
      ticks: this.paidFor('habit').length,
      tasks: this.paidFor('task').length,
      highTasks: this.paidFor('task').filter(({ xp }) => xp === 40).length,
      sessions: this.paidFor('focus').length,
      focusDays: new Set(this.paidFor('focus').map(({ day }) => day)).size,
      goalDays: days.filter((day) => sum(this.paid.filter((entry) => entry.day === day)) >= 100).length,
      weeksWon: this.paidFor('challenge').length,
      level: this.level.level,
    };
    const due = codes.find((code) => {
      const [, figure, target] = /^(\D+)(\d*)/.exec(code);
      return figures[figure] >= Number(target) && !this.isPaid(code);
    });
    if (!due) return;
    this.pay('achievement', due, 50);
    this.payAchievements(codes);
  }
}
