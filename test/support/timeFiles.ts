/** Synthetic files in the layouts of other trackers, with their expected totals in the zone Europe/Berlin. */
export const timeFiles = {
  togglClassic: {
    entryCount: 3,
    seconds: 25_540,
    dateRange: { first: '2026-10-22', last: '2026-10-27' },
    text: `\uFEFFUser,Email,Client,Project,Task,Description,Billable,Start date,Start time,End date,End time,Duration,Tags,Amount (CHF)
Me,me@example.org,Fern Press,Atlas,Maps,"Coastlines, north",Yes,2026-10-22,13:10:00,2026-10-22,15:00:40,01:50:40,,166.00
Me,me@example.org,Fern Press,Atlas,,Plates while the clocks go back,Yes,2026-10-24,23:30:00,2026-10-25,03:30:00,05:00:00,"print, late",450.00
Me,me@example.org,Fern Press,Atlas,,Stopped at once,Yes,2026-10-26,11:00:00,2026-10-26,11:00:00,00:00:00,,0.00
Me,me@example.org,,,,Filing,No,2026-10-27,07:45:00,2026-10-27,08:00:00,00:15:00,,
`,
  },
  togglNew: {
    entryCount: 2,
    seconds: 6_725,
    dateRange: { first: '2026-08-17', last: '2026-08-18' },
    text: `"Description","Duration","Member","Email","Project","Tags","Start date","Start time","Stop date","Stop time"
"Scans in E:\\atlas\\","0:22:05","Me","me@example.org","Atlas","-","2026-08-17","10:00:00","2026-08-17","10:22:05"
"-","1:30:00","Me","me@example.org","-","-","2026-08-18","23:15:00","2026-08-19","00:45:00"
`,
  },
  clockifyMonthFirst: {
    entryCount: 2,
    seconds: 7_200,
    dateRange: { first: '2026-06-02', last: '2026-06-23' },
    text: `"Project","Client","Description","Activity","User","Billable","Start Date","Start Time","End Date","End Time","Duration (h)","Duration (decimal)","Billable Rate (CAD)","Billable Amount (CAD)"\r
"Menu","Salt & Sage","Proofs","Layout","Me","Yes","06/02/2026","12:05:00 AM","06/02/2026","12:45:00 AM","00:40:00","0.67","75.00","50.00"\r
"Menu","Salt & Sage","Wine list","Layout","Me","Yes","06/23/2026","12:30:00 PM","06/23/2026","01:50:00 PM","01:20:00","1.33","75.00","100.00"\r
`,
  },
  clockifyPortuguese: {
    entryCount: 3,
    seconds: 9_300,
    dateRange: { first: '2026-09-01', last: '2026-09-21' },
    text: `"Projeto","Cliente","Descrição","Tarefa","Usuário","Faturável","Data de início","Hora de início","Data final","Hora de término","Duração (h)","Duração (decimal)"\r
"Catálogo","Ateliê Ipê","Revisão","","Eu","Sim","01/09/2026","14:00","01/09/2026","14:45","0:45","0,75"\r
"Catálogo","Ateliê Ipê","Revisão","","Eu","Sim","01/09/2026","14:00","01/09/2026","14:45","0:45","0,75"\r
"Catálogo","Ateliê Ipê","Orçamento","","Eu","Não","21/09/2026","08:00","21/09/2026","09:05","1:05","1,08"\r
`,
  },
  clockifySpanish: {
    entryCount: 1,
    seconds: 8_100,
    dateRange: { first: '2026-01-19', last: '2026-01-19' },
    text: `Proyecto,Cliente,Descripción,Tarea,Facturable,Fecha de inicio,Hora de inicio,Fecha de finalización,Hora de finalización,Duración (h)
Cartel,Teatro Añil,Bocetos,Diseño,Sí,19/01/2026,10:00:00,19/01/2026,12:15:00,02:15:00
`,
  },
  harvest: {
    entryCount: 3,
    seconds: 13_500,
    dateRange: { first: '2026-11-09', last: '2026-11-10' },
    text: `Date,Client,Project,Project Code,Task,Notes,Hours,Hours Rounded,Billable?,Invoiced?,Billable Rate,Billable Amount,Cost Rate,Cost Amount,Currency
2026-11-09,Alder Works,Shop,,Design,"Basket
and checkout","2,25","2,5",Yes,Yes,"65,0","146,25","0,0","0,0",British Pound - GBP
2026-11-09,Alder Works,Shop,,Calls,=SUM(A1),"0,5","0,5",No,No,"0,0","0,0","0,0","0,0",British Pound - GBP
2026-11-10,Alder Works,Shop,,Design,,"1,0","1,0",Yes,No,"65,0","65,0","0,0","0,0",British Pound - GBP
`,
  },
  kimai: {
    entryCount: 2,
    seconds: 13_800,
    dateRange: { first: '2026-07-06', last: '2026-07-08' },
    text: `Date,From,To,Duration,Currency,Price,Hourly price,Name,User,Customer,Project,Activity,Description,Billable,Tags\r
2026-07-06,21:30,00:20,2:50,EUR,204,72,Me,me,Alder Works,Shop,Release,Into the night,1,\r
2026-07-08,10:00,11:00,1:00,EUR,0,0,Me,me,Alder Works,Shop,Release,,0,\r
`,
  },
  kimaiGermanInSeconds: {
    entryCount: 2,
    seconds: 5_700,
    dateRange: { first: '2026-02-03', last: '2026-02-16' },
    text: `Datum;Von;Bis;Dauer;Kunde;Projekt;Tätigkeit;Beschreibung;Abrechenbar
03.02.2026;09:00;10:30;5400;Mühle Süd;Etiketten;Satz;Entwürfe;Ja
16.02.2026;17:00;17:05;300;Mühle Süd;Etiketten;Satz;Rückruf;Nein
`,
  },
  simpleTimeTracker: {
    entryCount: 2,
    seconds: 9_247,
    dateRange: { first: '2026-04-13', last: '2026-04-15' },
    text: `activity name,time started,time ended,comment,categories,record tags,duration,duration minutes
Subtitles,2026-04-13 08:00:00,2026-04-13 10:04:07,Reel 3,Work,,2:4:7,124
Subtitles,2026-04-14T20:00:00-07:00,2026-04-14T20:30:00-07:00,,Work,,0:30:0,30
`,
  },
  manualTimesheet: {
    entryCount: 3,
    seconds: 47_700,
    dateRange: { first: '2026-05-04', last: '2026-05-06' },
    text: `Hours for May,,,,,
,,,,,
Day,Date,In,Out,Lunch,Work done
Mon,4 May 2026,9:00,5:00,30,Inbox
Tue,"May 5th, 2026",9am,1.15 pm,,Travel plans
Wed,6-May-26,14:00,16:30,1,Minutes
,Total,,,,
`,
  },
};

/** Re-saved by a spreadsheet, with an ambiguous date order. */
export const ambiguousFile = `Project;Description;Start Date;Start Time;End Date;End Time;Duration (h);Duration (decimal)\r
Trailer;Grade;05/11/26;8:00;05/11/26;10:15;2:15:00;2,25\r
`;
