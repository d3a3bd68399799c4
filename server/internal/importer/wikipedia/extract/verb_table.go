package extract

// action is what a verb says happened.
type action int

const (
	// actionNone is diplomacy, a threat, a plan or anything else that is not fighting.
	actionNone action = iota
	// actionReport introduces the clause that holds the action: "says that".
	actionReport
	actionAttack
	// actionOutcome is harm or damage, which is an event only when an attack caused it.
	actionOutcome
	actionIntercept
	actionCapture
	actionAdvance
	actionClash
)

func (a action) isPhysical() bool {
	return a != actionNone && a != actionReport
}

const (
	projectileNouns = `missile(s)|drone(s)|rocket(s)|projectile(s)|uav(s)|icbm`
	attackNouns     = `strike(s)|airstrike(s)|attack(s)|raid(s)|assault(s)|offensive(s)|counteroffensive|counterattack(s)|` +
		`incursion(s)|invasion|barrage(s)|bombardment(s)|bombing(s)|shelling|ambush|massacre`
)

var verbs = newPhraseTable([]phraseRow[action]{
	{actionReport, `
		say(s); said; claim(s/ed); report(s/ed); announce(s/d); confirm(s/ed); state(s/d) that; states it|they
		acknowledge(s); admit(s); reveal(s) that; claim(s/ed)|take(s) responsibility for`},
	{actionAttack, `
		strike(s); struck; airstrikes; attack(s/ed); hit(s); bomb(s/ed); bombard(s/ed); shell(s/ed); target(s/ed); pound(s)
		raid(s/ed); storm(s/ed); ambush(es/ed); assault(s/ed); massacre(s/d); invade(s/d); besiege(s); torpedo(es/ed)
		open(s/ed) fire; fire(s/d) at|on|upon|into; fire(s/d) … shots; shoot(s); shot; stab(s/bed); ram(s/med); detonate(s/d)
		blow(s/n) up; set(s) fire; torch(es/ed); assassinate(s/d); disable(s/d); hijack(s/ed); sabotage(s/d)
		launch(es/ed)|fire(s/d)|drop(s/ped) … ` + projectileNouns + `|bomb(s)|shell(s)|artillery|mortar(s)|munitions
		launch(es/ed)|conduct(s/ed)|carry|carries|carried|mount(s)|stage(s) … ` + attackNouns + `
		begin(s)|resume(s/d)|continue(s)|renew(s)|intensifies its|their|a|an? new|ground|air|major? ` + attackNouns + `
		launch(es/ed)|conduct(s/ed)|begin(s) … ground|military operation(s); is|are|was|were|been launched|fired|conducted
		is|are|was|were|been carried out; come(s)|came under … attack|fire; suffer(s) … attack|strike; to be targeting`},
	{actionOutcome, `
		kill(s/ed); injure(s/d); wound(s/ed); die(s); dead; execute(s/d); behead(s/ed); destroy(s/ed); damage(s/d)
		sink(s); sunk; sank; explode(s/d); catch(es)|caught on? fire; set(s) on? fire|ablaze; crash(es/ed); burn(s/ed)
		cause(s/d)|spark(s)|ignite(s) … fire(s)|damage|explosion(s)|blackout(s)|outage(s)|destruction|injuries|casualties
		leave(s)|left … dead|injured|wounded|without; fall(s)|fell|land(s/ed) in|on|near|into; impact(s)
		is|are|were|been reported|heard; is|are also? confirmed … killed|dead
		occur(s/red); take(s) on water; is|are ablaze; eliminate(s/d)`},
	{actionIntercept, `intercept(s/ed); shoot(s)|shot down; down(s/ed); repel(s/led) … drone|missile attack(s)`},
	{actionCapture, `
		re? capture(s/d); recapture(s/d); seize(s/d); retake(s/n); retook; re take(s); overrun(s); liberate(s/d)
		take(s/n)|took|regain(s/ed)|gain(s/ed)|seize(s/d)|claim(s)|retake(s/n) full|complete|back? control of|over
		take(s/n)|took over a|the|^; take(s) ^; take(s/n)|took the … village(s)|town(s)|city|cities|settlement(s)
		announce(s)|claim(s)|confirm(s) the? full? capture|recapture|seizure of`},
	{actionAdvance, `advance(s/d); enter(s/ed); encircle(s/d); surround(s); reach(es); push(es) into; cross(es/ed) into; break(s) the|a|through … siege|lines`},
	{actionClash, `
		clash(es/ed); fight(s); battle(s); repel(s/led); exchange(s/d) … fire|gunfire|strikes|attacks
		clashes|fighting|battles … erupt(s/ed)|break(s)|broke|continue(s)|resume(s)|occur(s)|reported|intensifies|intensify`},
	{actionNone, `
		will; would; could; may; might; should; must; can; cannot; not; never; if; unless; whether; no longer
		threaten(s/ed); warn(s/ed); vow(s/ed); pledge(s); plan(s/ning); prepare(s); preparing; intend(s); considering; ready
		order(s/ed); authorize(s/d); approve(s/d); allow(s/ed); agree(s/d); accept(s/ed); reject(s/ed); refuse(s); deny; denies
		accuse(s/d); blame(s); condemn(s); criticize(s); urge(s); call(s) for|on; demand(s); propose(s); offer(s); request(s)
		declare(s/d); sign(s/ed); vote(s); veto(es); meet(s); visit(s); discuss(es); hold(s); host(s); impose(s); lift(s/ed)
		suspend(s/ed); halt(s/ed); pause(s/d); cancel(s/led/ed); close(s/d) the|its|all; reopen(s/ed); end(s/ed); extend(s/ed)
		deploy(s/ed); send(s); deliver(s/ed); receive(s/d); withdraw(s/n); evacuate(s/d); flee(s); fled; is|are|been|were displaced
		release(s/d); return(s/ed); recover(s/ed); retrieve(s/d); discover(s/ed); find(s); identifies; identified; investigate(s)
		arrest(s/ed); detain(s/ed); charge(s/d); sentence(s/d); convict(s/ed); appoint(s); dismiss(es); resign(s)
		issue(s/d); publish(es); estimate(s); update(s); document(s/ed); conclude(s); show(s); tell(s); rise(s); risen; increase(s/d)
		foil(s/ed); thwart(s/ed); test(s/ed); redirect(s/ed); violate(s/d); remain(s); arrive(s/d)
		display(s); unveil(s); surrender(s/ed); defect(s/ed); donate(s); transfer(s); supplies; develop(s); recruit(s/ed); designate(s)
		announce(s)|open(s)|launch(es) an|a? investigation|inquiry|probe; is|are still; report(s/ed) no
		is|are expected|imminent|feared|likely|possible|postponed|averted|prevented; called off; simulate(s/d); rehearse(s/d)
		attend(s); bury; buries; mourn(s); commemorate(s); seek(s); sanction(s/ed); has|have stopped|ceased; raid siren(s)|alert(s)
		hit(s) a|an|its|their … high|low; is|are now … from; personnel enter; is fired as; is fired from his|her; nearly|almost captured; is|are sending|deploying|moving|investigating|seeking
		enter(s) its|their; enter(s) into force|effect|talks; reach(es) a|an? ceasefire|peace? agreement|deal|truce`},
})
