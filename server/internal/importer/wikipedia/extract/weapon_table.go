package extract

import "groundtrack/server/internal/event"

// weapon is the means of an action.
type weapon struct {
	kind event.Kind
	// projectile is "missile", "drone" or "rocket" for a weapon that has a flight path.
	projectile string
	// maxRangeKm bounds the distance to a launch area. Zero means no bound.
	maxRangeKm float64
	// noun names the action in a headline. In the table it is empty when the item's own words serve.
	noun string
}

const (
	// lineOfSightRangeKm is shorter than minFlightKm, so such weapons get no launch.
	lineOfSightRangeKm = 10
	rocketRangeKm      = 200
	// tacticalDroneRangeKm applies to a drone that hits a vehicle or a field position.
	tacticalDroneRangeKm = 150
)

var clashes = weapon{kind: event.KindGround, noun: "clashes"}

var weapons = newPhraseTable([]phraseRow[weapon]{
	{weapon{kind: event.KindMissile, projectile: "missile"}, `
		ballistic|cruise|hypersonic? missile(s); atacms; storm shadow; iskander; kinzhal; kalibr; oreshnik; tomahawk(s); icbm`},
	{weapon{kind: event.KindMissile, projectile: "missile", maxRangeKm: lineOfSightRangeKm}, `anti tank guided? missile(s); atgm(s)`},
	{weapon{kind: event.KindMissile, projectile: "rocket", maxRangeKm: rocketRangeKm}, `rocket(s); himars; mlrs`},
	{weapon{kind: event.KindDrone, projectile: "drone"}, `drone(s); uav(s); shahed(s); loitering munition(s); unmanned aerial vehicle(s)`},
	{weapon{kind: event.KindDrone, projectile: "drone", maxRangeKm: lineOfSightRangeKm}, `fpv drone(s); first person view drone(s); quadcopter(s)`},
	{weapon{kind: event.KindNaval, noun: "naval drone attack"}, `
		naval|sea|maritime|marine|underwater|surface drone(s); drone boat(s); usv(s); sea baby drone(s)?
		unmanned|uncrewed surface|underwater vehicle(s)|vessel(s); explosive laden? boat(s)`},
	{weapon{kind: event.KindNaval, noun: "torpedo attack"}, `torpedo(es/ed)`},
	{weapon{kind: event.KindNaval, noun: "mine strike"}, `naval|sea|limpet mine(s)`},
	{weapon{kind: event.KindAirstrike}, `airstrike(s); air|aerial attack(s)|bombardment(s)|bombing(s); gunfire and airstrikes; strikes and gunfire`},
	{weapon{kind: event.KindAirstrike, noun: "airstrikes"}, `air|aerial strikes|raids; bombing campaign; bombers … raids`},
	{weapon{kind: event.KindAirstrike, noun: "glide bomb attack"}, `glide bomb(s/ing)`},
	{weapon{kind: event.KindAirstrike, noun: "airstrike"}, `
		air|aerial strike|raid; guided|aerial bomb(s); drop(s/ped) … bomb(s); warplane(s)|jet(s)|aircraft|helicopter(s)|bombers strike(s)|struck|bomb(s/ed)|attack(s/ed)`},
	{weapon{kind: event.KindArtillery, noun: "shelling"}, `artillery; shelling(s); shell(s/ed); mortar(s); tank fire; howitzer(s)`},
	{weapon{kind: event.KindGround}, `
		ground? raid(s); ambush(es); mass? shooting(s); stabbing attack?; gunfire; shootout; massacre(s); ground? incursion(s); counterattack
		ground? offensive; counteroffensive; ground assault|invasion|operation(s); grenade|arson|knife|machete attack(s); suicide|car bombing(s)`},
	{clashes, `clash(es/ed); fighting; crossfire; gun? battle(s); firefight; fire fight; skirmish(es); killed|wounded in combat`},
	{weapon{kind: event.KindGround, noun: "shooting"}, `open(s/ed/ing) fire; shot|shoot(s) dead|and|by|at; sniper fire; fatally shot`},
	{weapon{kind: event.KindGround, noun: "raid"}, `raided; storm(s/ed) the|a|an`},
	{weapon{kind: event.KindGround, noun: "ambush"}, `ambushed`},
	{weapon{kind: event.KindGround, noun: "stabbing"}, `stab(s/bed)`},
	{weapon{kind: event.KindGround, noun: "ramming attack"}, `ramming; ram(s/med)`},
	{weapon{kind: event.KindGround, noun: "arson attack"}, `set(s) fire; torch(es/ed)`},
	{weapon{kind: event.KindGround, noun: "bomb attack"}, `car|roadside|suicide|truck bomb(s/er/ers); ied(s); explosive device(s); booby trap(s/ped)`},
	{weapon{kind: event.KindGround, noun: "mine explosion"}, `landmine(s); land mine(s)`},
	{weapon{kind: event.KindOther}, `strike(s); attack(s); assault(s); bombing(s); bombardment(s); explosion(s); blast(s); military operation`},
	{weapon{kind: event.KindOther, noun: "strike"}, `struck; projectile(s)`},
	{weapon{kind: event.KindOther, noun: "exchange of strikes"}, `exchange(s/d) strikes|attacks`},
	{weapon{kind: event.KindOther, noun: "cluster bomb attack"}, `cluster bomb(s)|munition(s)`},
	{weapon{kind: event.KindOther, noun: "bombing"}, `bomb(s/ed)`},
	{weapon{kind: event.KindOther, noun: "attack"}, `attacked; israeli fire; in an operation; shooting down`},
})
