// A process's first formatter loads the tables of every locale and time zone, which takes a cheap
// phone over 100 ms. In a worker, that happens while the page is still loading the app.
new Intl.DateTimeFormat("en-US", { timeZone: "UTC" }).format();
new Intl.NumberFormat().format(1);
self.close();

export {};
