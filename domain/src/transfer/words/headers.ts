import type { DurationUnit, ImportField } from '../vocabulary';
import { dictionary, phraseFinder, toWords } from './matching';
import { UNIT_WORDS } from './units';

/** `time` may be a length or a time of day, and `type` nearly anything: their cells decide. */
export type HeaderMeaning = Exclude<ImportField, 'wholeHours'> | 'time' | 'type';

const HEADERS = dictionary<HeaderMeaning>({
  date: 'date, day, when, date time, datetime, timestamp, datum, tag, jour, fecha, día, data, giorno, dag, dato, päivä, päivämäärä, pvm, dzień, den, tarih, дата, день',
  duration:
    'duration, length, how long, mat time, time on mat, time spent, time trained, elapsed, elapsed time, dauer, trainingsdauer, trainingszeit, gesamtzeit, verstrichene zeit, durée, temps écoulé, duración, tiempo transcurrido, duração, tempo decorrido, durata, tempo trascorso, duur, tijdsduur, verstreken tijd, varaktighet, längd, varighed, varighet, kesto, czas trwania, trvání, délka, időtartam, süre, длительность, продолжительность',
  time: 'time, moving time, active time, zeit, bewegungszeit, temps, tiempo, tempo, tijd, tid, aika, czas, čas, время, hora, heure, ora',
  start:
    'start, start time, start date, time start, started, started at, starts, from, begin, time in, beginn, von, startzeit, anfang, début, heure début, inicio, hora inicio, fecha inicio, desde, inizio, ora inizio, dalle, begintijd, starttijd, van, starttid, alku, początek, od, začátek, начало',
  end: 'end, end time, end date, time end, ended, ended at, ends, to, until, finish, finished, finish time, stop, time out, ende, bis, endzeit, fin, heure fin, hora fin, fecha fin, hasta, fim, hora fim, término, fine, ora fine, alle, einde, eind, eindtijd, tot, slut, sluttid, slutt, loppu, koniec, konec, конец, окончание',
  activity:
    'activity, activity type, workout type, workout activity type, exercise, exercise type, sport, sport type, aktivität, aktivitätstyp, aktivitätsart, sportart, activité, type activité, actividad, tipo actividad, deporte, atividade, tipo atividade, esporte, desporto, attività, tipo attività, activiteit, activiteitstype, aktivitet, aktivitetstyp, aktivitetstype, laji, aktywność, typ aktywności, вид спорта, тип занятия',
  discipline:
    'discipline, martial art, disziplin, kampfsport, disciplina, modalidad, modalidade, arte marcial, art martial, dyscyplina, дисциплина',
  gi: 'gi, no gi, nogi, gi type, gi no gi, gi nogi, gi or no gi, gi or nogi, kimono, quimono, uniform, attire, ги',
  kind: 'kind, class type, format',
  type: 'type, style, category, class, art, typ, stil, kategorie, trainingsart, catégorie, cours, tipo, estilo, categoria, clase, aula, stile, soort, tyyppi, rodzaj, тип, вид',
  intensity:
    'intensity, effort, rpe, exertion, perceived exertion, intensität, anstrengung, intensité, intensidad, esfuerzo, intensidade, esforço, intensità, sforzo, intensiteit, intensitet, intensywność, intenzita, интенсивность',
  title:
    'title, activity name, topic, focus, titel, thema, name aktivität, titre, nom activité, título, tema, nombre actividad, nome atividade, titolo, nome attività, tytuł, название, тема',
  notes:
    'notes, note, comment, comments, remarks, description, activity description, activity private note, details, journal, memo, notizen, notiz, bemerkung, bemerkungen, anmerkungen, kommentar, kommentare, beschreibung, remarque, remarques, commentaire, commentaires, notas, nota, comentario, comentarios, observaciones, descripción, observação, observações, obs, anotações, descrição, commenti, appunti, descrizione, notities, opmerking, opmerkingen, anteckningar, noter, notater, muistiinpanot, notatki, uwagi, poznámka, poznámky, заметки, комментарий',
  drilled:
    'drilled, drills, technique, techniques, techniques drilled, drilled techniques, moves, technik, techniken, técnica, técnicas, tecniche, techniek, technieken, tekniker, techniki, техника, техники',
  rounds:
    'rounds, round, rolls, sparring rounds, rounds sparred, runden, reprises, combats, asaltos, rondas, rolas, rodadas, riprese, rondes, ronder, runder, erät, rundy, раунды',
  partners:
    'partner, partners, sparring partner, sparring partners, rolled with, opponent, opponents, trainingspartner, partenaire, partenaires, compañero, compañeros, parceiro, parceiros, compagni, partnerzy, партнёр, партнёры',
  subsFor:
    'subs, submissions, subs for, submissions for, subs hit, submissions hit, subs landed, submissions landed, subs given, subs won, subs made, taps for, taps given, finishes, soumissions, sumisiones, sumisiones a favor, finalizaciones, finalizações, finalizações a favor, sottomissioni, poddania, сабмишены',
  subsAgainst:
    'subs against, submissions against, subs conceded, submissions conceded, subs received, submissions received, subs taken, subs lost, taps against, taps received, tapped, times tapped, got tapped, submitted by, caught by, soumissions subies, sumisiones en contra, sumisiones recibidas, finalizações sofridas, finalizações contra, sottomissioni subite',
  roundDetails: 'round details',
  loggedAt: 'logged at',
});

const FILLERS = new Set(
  'session sessions training workout total number count of the in de du da do di del der d l sesión sessão séance treino entrenamiento entraînement allenamento'
    .split(' ')
    .map(toWords),
);

const findInLongerHeader = phraseFinder<HeaderMeaning>({
  date: 'date, datum, trainingsdatum, fecha, дата',
  time: 'duration, dauer, durée, duración, duração, durata, mat, trained',
  intensity: 'intensity, rpe',
  notes: 'notes, comments',
});

const LONGEST_HEADER = 80;

/** The unit that a header names, as in "Duration (min)". Of "hh:mm" it is the first. */
export function unitInHeader(header: string): DurationUnit | undefined {
  return toWords(header.replace(/['’]s\b/g, ''))
    .split(' ')
    .map((word) => UNIT_WORDS.get(word))
    .find(Boolean);
}

export function meaningOfHeader(header: string): HeaderMeaning | undefined {
  if (header.length > LONGEST_HEADER) return undefined;
  const words = toWords(header.replace(/[([].*?[)\]]/g, ' '));
  const core = words.split(' ').filter((word) => word && !FILLERS.has(word) && !/^\d+$/.test(word));
  const known = HEADERS.get(words) ?? HEADERS.get(core.join(' '));
  const unitless = core.filter((word) => !UNIT_WORDS.has(word)).join(' ');
  if (known) return known === 'time' && unitless && unitInHeader(header) ? 'duration' : known;
  if (unitInHeader(header)) {
    const meaning = HEADERS.get(unitless);
    if (['', 'mat', 'trained'].includes(unitless) || meaning === 'time') return 'duration';
    if (meaning) return meaning;
  }
  if (['session', 'training', 'workout'].includes(words)) return 'type';
  return /\b(creation|created|modified|updated|export|exported)\b/.test(words)
    ? undefined
    : findInLongerHeader(words);
}
