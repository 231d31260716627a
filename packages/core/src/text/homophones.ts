import { firstOfGroups } from "./word-set";

const SAME_SOUND = new Map(
  firstOfGroups(`air/heir allowed/aloud ant/aunt ate/eight ball/bawl band/banned bear/bare be/bee/b
  beach/beech bean/been beat/beet berry/bury blue/blew board/bored break/brake bread/bred buy/by/bye
  sell/cell cent/sent/scent cereal/serial cheap/cheep check/cheque chili/chilly choose/chews
  course/coarse creek/creak dear/deer days/daze do/due/dew die/dye fair/fare feet/feat find/fined
  fur/fir flea/flee flew/flu flower/flour for/four/fore fourth/forth great/grate grown/groan
  guest/guessed gym/jim hair/hare hall/haul heal/heel/he'll hear/here heard/herd hey/hay hi/high
  higher/hire him/hymn hole/whole horse/hoarse hour/our hours/ours i/eye/aye i'll/aisle/isle in/inn
  jeans/genes key/quay knew/new night/knight nights/knights not/knot know/no knows/nose lesson/lessen
  loan/lone made/maid mail/male main/mane meat/meet meets/meats medal/meddle missed/mist
  missus/misses/missis morning/mourning none/nun oh/owe/o one/won or/oar/ore pail/pale pain/pane
  pair/pear/pare pairs/pears passed/past pause/paws peace/piece peak/peek plain/plane please/pleas
  pole/poll poor/pour/pore pray/prey principal/principle rain/reign/rein raise/rays real/reel
  right/write/rite rights/writes ring/wring road/rode/rowed role/roll root/route rose/rows sail/sale
  scene/seen sea/see/c seas/sees/seize seem/seam so/sew/sow side/sighed sight/site/cite size/sighs
  soar/sore some/sum son/sun sons/suns soul/sole/seoul stair/stare stairs/stares steak/stake
  steal/steel story/storey sunday/sundae sweet/suite tail/tale tails/tales tea/tee/t
  there/their/they're theirs/there's threw/through throne/thrown tide/tied time/thyme to/too/two
  toe/tow vain/vein waist/waste wait/weight war/wore warn/worn way/weigh ways/weighs we/wee weak/week
  wear/where weather/whether which/witch wine/whine who's/whose wood/would wrap/rap you/u/ewe
  your/you're are/r why/y`),
);

/** One key for everyday words that a listener can't tell apart. No apostrophe can be heard. */
export function soundOf(key: string): string {
  return (SAME_SOUND.get(key) ?? key).replaceAll("'", "");
}
