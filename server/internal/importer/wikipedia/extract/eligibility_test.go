package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/importer/wikipedia/extract"
)

// frontTopic puts every item on a front, so that only its wording decides whether it is skipped.
const frontTopic = "Iran war"

func TestBuildEventSkipsThreatsAndPlans(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"threat", "Iran threatens to strike Israeli bases near [[Haifa]]."},
		{"future", "Israel says it will bomb [[Beirut]] tonight."},
		{"condition", "Hezbollah says that if Israel attacks [[Beirut]], rockets follow."},
		{"warning", "Ukraine warns of a Russian missile attack on [[Kyiv]]."},
		{"order", "The Israeli cabinet orders airstrikes on [[Sidon]]."},
		{"headline infinitive", "Israel to strike [[Beirut]] within days."},
		{"expectation", "A Russian missile attack on [[Kyiv]] is expected overnight."},
		{"reported expectation", "Ukraine says a Russian missile attack on [[Kyiv]] is imminent."},
		{"announced plan", "Israel announces a planned offensive in [[Gaza City]]."},
		{"announced future action", "Israel announces an upcoming ground offensive in [[Gaza City]]."},
		{"preparation", "Ukraine says Russia is preparing to launch missiles at [[Kyiv]]."},
		{"reported threat", "Ukraine reports a missile attack threat in [[Kyiv]]."},
		{"cancellation", "An Israeli strike on [[Beirut]] is called off."},
		{"denial", "Russia denies that its drones hit [[Odesa]]."},
		{"accusation", "Ukraine accuses Russia of shelling [[Kharkiv]]."},
		{"negation", "Ukraine reports no strikes on [[Kyiv]] overnight."},
		{"negated subject", "No Russian missiles hit [[Kyiv]] overnight."},
		{"foiled plot", "Ukraine foils a bomb attack in [[Kyiv]]."},
		{"relative clause", "Iran advertises missiles that hit [[Haifa]]."},
		{"sirens", "Air raid sirens sound in [[Kyiv]]."},
		{"decision", "Iran says it has settled on an answer to the strike on [[Damascus]], which killed two."},
		{"staged death", "A commander is killed by a drone in [[Sumy]]. Ukraine later admits that he staged his death."},
		{"simulation", "Israeli jets simulate strikes on [[Beirut]]."},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, actual := extractEvent(parseItem(t, test.markup, frontTopic))

			assert.Equal(t, extract.SkipNoAction, actual)
		})
	}
}

func TestBuildEventSkipsActionsOtherThanFighting(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"diplomacy", "Israel and Hamas sign a truce that ends strikes on [[Gaza City]]."},
		{"unlisted verb", "Ukraine mourns the victims killed in a strike on [[Odesa]]."},
		{"deployment", "The U.S. announces it is sending a carrier strike group to Israel."},
		{"air accident", "A Ukrainian helicopter crashes near [[Kyiv]], killing two pilots."},
		{"old ordnance", "Unexploded shells kill two farmers near [[Kharkiv]], Ukraine."},
		{"famine", "Nine people die of starvation during Israeli strikes on [[Gaza City]]."},
		{"protest", "Ten people are injured in clashes at a protest in [[Haifa]], Israel."},
		{"prisoners", "Ukrainian forces capture 30 Russian soldiers near [[Sumy]]."},
		{"escort", "Ukrainian jets intercept a Russian aircraft over the [[Black Sea]]."},
		{"reopening", "A bridge is reopened by Russian officials after a charge detonated."},
		{"economic record", "Israel says exports through [[Haifa]] have hit a two-year high."},
		{"front line", "Ukraine says Russian troops are now 9 km from [[Sumy]] and have damaged its roads."},
		{"arrival of staff", "Israeli military personnel enter a base near [[Haifa]]."},
		{"anniversary", "The war between the Sudanese army and the RSF enters its third year."},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, actual := extractEvent(parseItem(t, test.markup, frontTopic))

			assert.Equal(t, extract.SkipNoAction, actual)
		})
	}
}

func TestBuildEventSkipsFollowUps(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"death toll", "The death toll from a Russian strike on [[Odesa]], Ukraine, rises to 12."},
		{"earlier day", "Israel says it struck [[Sidon]] yesterday."},
		{"earlier month", "Hamas confirms that a strike on [[Gaza City]] in March killed its envoy."},
		{"running total", "Israeli strikes have killed 90 people in [[Lebanon]] since the ceasefire."},
		{"period total", "Shelling kills 300 people in [[El Fasher]], Sudan, in two months."},
		{"war total", "More than 20,000 people have been killed by Israeli strikes in Gaza."},
		{"detail of another item", "Officials say that nine guards were also killed during the raid."},
		{"weapon of an earlier attack", "Israel says a new bomb was used to destroy a tunnel in [[Sidon]]."},
		{"total of a deployment", "Israeli troops have destroyed 90 tunnels and concluded their mission in Gaza."},
		{"undated death", "Israel says it has killed a Hamas commander."},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, actual := extractEvent(parseItem(t, test.markup, frontTopic))

			assert.Equal(t, extract.SkipFollowUp, actual)
		})
	}
}

func TestBuildEventAcceptsActionWithoutLocationOrTarget(t *testing.T) {
	_, actual := extractEvent(parseItem(t, "Israeli strikes kill four people."))

	assert.Equal(t, extract.NotSkipped, actual)
}

func TestBuildEventSkipsAttackWithoutPartyWeaponTargetOrLocation(t *testing.T) {
	_, actual := extractEvent(parseItem(t, "Four people are killed in an attack.", frontTopic))

	assert.Equal(t, extract.SkipUnspecific, actual)
}

func TestBuildEventReadsNoVerbInHyphenatedCompound(t *testing.T) {
	_, actual := extractEvent(parseItem(t, "A high-rise block is hit by an Israeli airstrike in [[Sidon]]."))

	assert.Equal(t, extract.NotSkipped, actual)
}

func TestBuildEventSkipsUncitedItem(t *testing.T) {
	item := parseItem(t, "Israeli jets bomb [[Sidon]].")
	item.Citations = nil

	_, actual := extractEvent(item)

	assert.Equal(t, extract.SkipUncited, actual)
}

func TestBuildEventAcceptsNewActionWithBackground(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"earlier cause", "Israeli jets bomb [[Sidon]] in response to rocket fire yesterday."},
		{"record", "Israel launches its largest strike on [[Sidon]] since the ceasefire."},
		{"later threat", "Israel strikes [[Sidon]] and warns that more will follow."},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, actual := extractEvent(parseItem(t, test.markup, frontTopic))

			assert.Equal(t, extract.NotSkipped, actual)
		})
	}
}
