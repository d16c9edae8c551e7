import type { Discipline, GiType, SessionKind } from '../../training/vocabulary';
import { dictionary, phraseFinder } from './matching';

// In each finder the first match wins, so "no gi" stands before "gi", and "kick boxing" before "boxing".
export const findGiType = phraseFinder<GiType>({
  nogi: 'no gi, nogi, without gi, ohne gi, sans gi, sin gi, sem gi, no kimono, sans kimono, sin kimono, sem kimono, sem quimono, sem pano, senza gi, senza kimono, zonder gi, bez gi, ноу ги, ноги',
  gi: 'gi, kimono, quimono, ги',
});

export const findKind = phraseFinder<SessionKind>({
  competition_prep:
    'competition, comp, tournament, fight camp, wettkampf, wettkampftraining, wettkampfvorbereitung, competición, competição, competizione, gara, wedstrijd, wedstrijdtraining, zawody',
  open_mat:
    'open mat, openmat, open mats, offene matte, tatami libre, tatami abierto, treino livre, tapis libre, otwarta mata',
  drilling: 'drilling, drill, drills, techniktraining',
  class:
    'class, lesson, seminar, private, fundamentals, kurs, unterricht, cours, clase, aula, lezione, les, zajęcia',
});

export const findDiscipline = phraseFinder<Discipline>({
  mma: 'mma, mixed martial arts, gemischte kampfkünste, arts martiaux mixtes, artes marciales mixtas, artes marciais mistas, arti marziali miste, мма',
  muay_thai: 'muay thai, muaythai, thai boxing, thaiboxing, thaiboxen, boxe thaï, муай тай, тайский бокс',
  kickboxing: 'kickboxing, kick boxing, kickboxen, kickboksen, kickbox, k1, кикбоксинг',
  boxing: 'boxing, boxen, boxe, boxeo, pugilato, boksen, boxning, boksing, boks, nyrkkeily, бокс',
  bjj: 'bjj, jiu jitsu, jiujitsu, ju jitsu, jujitsu, jjb, grappling, submission wrestling, luta livre, бжж, джиу джитсу',
  judo: 'judo, дзюдо',
  sambo: 'sambo, самбо',
  wrestling: 'wrestling, ringen, lutte, lucha, luta olímpica, lotta, worstelen, brottning, zapasy, борьба',
  karate: 'karate, карате',
  taekwondo: 'taekwondo, tae kwon do, tkd, тхэквондо',
});

export const findOtherSport = phraseFinder<'combat' | 'unrelated'>({
  combat:
    'martial arts, martial art, combat, sparring, rolling, kampfsport, kampfkunst, arts martiaux, artes marciales, artes marciais, arti marziali, vechtsport, aikido, krav maga, kung fu, capoeira',
  unrelated:
    'run, running, ride, cycling, bike, biking, swim, swimming, walk, walking, hike, hiking, yoga, pilates, strength, weights, weight training, lifting, cardio, rowing, workout, laufen, lauf, radfahren, schwimmen, krafttraining, course à pied, vélo, natation, carrera, ciclismo, natación, corrida, natação, corsa, nuoto, hardlopen, fietsen',
});

export const YES_OR_NO = dictionary<'yes' | 'no'>({
  yes: 'yes, y, true, 1, x, ja, oui, sí, sim, tak, да',
  no: 'no, n, false, 0, nein, non, não, nee, nej, nie, нет',
});

export const INTENSITY_WORDS = dictionary({
  1: 'very easy, very light, very low, sehr leicht',
  2: 'easy, light, low, leicht, locker, niedrig, facile, faible, baja, suave, leve, baixa, bassa, licht, laag',
  3: 'medium, moderate, normal, mittel, moyen, moyenne, media, moderada, moderado, gemiddeld',
  4: 'hard, high, heavy, intense, hart, hoch, dur, élevée, alta, duro, forte, pesado, zwaar, hoog',
  5: 'very hard, very high, max, maximum, all out, sehr hart',
});

/** What people and watches put in a cell that has no value. */
export const isPlaceholder = (cell: string): boolean =>
  /^(?:[-–—?]*|#?n\/a|na|nan|null|none|nil)$/i.test(cell);
