export const cleanup = {
  summary: 'Algae clean-up, day {{day}}',
  step: {
    test: 'Test {{names}}',
    dilutedTest: 'Retest with a diluted sample',
    morningTest: 'Take the morning test',
    replaceWater: 'Replace {{percent}} of the water',
    wait: 'Next step {{time}}',
    holdLevel: 'Chlorine is at shock level',
    waitOvernight: 'Add nothing until morning',
    finish: 'The algae is gone',
  },
  instruction: {
    preparationTest:
      'Stabilizer sets the shock level, and pH cannot be read once chlorine is high. If stabilizer is over 80, test half pool water and half tap water, then double the result.',
    roundTest:
      'Test and top up at least twice a day. The more often you do, the sooner the water clears. Use a FAS-DPD kit: strips and color kits can read zero when chlorine is very high.',
    dilutedTest:
      'Chlorine may be past the end of your kit’s scale. Test one part pool water with three parts distilled water, and enter four times the result.',
    morningTest:
      'Test free and combined chlorine before the sun reaches the water, and before you add anything.',
    replaceWater:
      'Stabilizer is over 100, too high to shock. Turn the pump and heater off, keep the floor well covered, and never drain while the ground is wet. Refill, then retest.',
    noDose:
      'This cannot be done with your chemicals or fill water as they are. The calculator shows why.',
    waitForRetest: 'Keep the pump running while it mixes. Retest before you add more.',
    waitBetweenDoses:
      'Keep the pump running. The last chemical must mix in before the next: acid and chlorine make a toxic gas if they meet.',
    holdLevel: 'Nothing to add now. Retest in a few hours.',
    waitOvernight:
      'The overnight test has started. Leave the pump on, and any salt cell or feeder off. If the sun was still on the water, retest after dark.',
    finish:
      'Let chlorine fall to its usual range, then test pH before anyone swims. Turn any salt cell or feeder back on.',
  },
  phase: {
    preparation: 'Day {{day}} · Preparing',
    slam: 'Day {{day}} · No swimming',
    mustard: 'Day {{day}} · Mustard day',
  },
  action: {
    test: 'Enter test',
    logReplacement: 'Log water change',
    skip: {
      ph: 'Skip pH',
      cya: 'Skip stabilizer',
    },
    finish: 'Finish clean-up',
    leave: 'Done for now',
  },
  nextDose: 'Next: {{name}}',
  doseLogged: 'Logged: {{name}}, {{amount}}',
  level: {
    title: 'Hold chlorine at {{fc}}',
    lastTest: 'It read {{fc}} {{time}}',
  },
  tasks: {
    title: 'Brush and filter',
    slam: 'Run the pump day and night, brush daily, and clean the filter as its pressure rises.',
    mustard:
      'Brush everything, behind the lights too. Soak tools and toys in the pool for an hour, and wash swimwear.',
  },
  condition: {
    title: 'Finished when all three hold',
    clearWater: {
      title: 'The water is clear',
      hint: 'No haze at the deep end, and no algae, alive or dead.',
    },
    combinedChlorine: {
      title: 'Combined chlorine at most {{limit}}',
      hint: 'Test it once the water is clear.',
    },
    overnightLoss: {
      title: 'Overnight loss at most {{limit}}',
      hint: 'At shock level, test chlorine after dark and again early next morning. Add nothing in between.',
    },
    passed: 'Passed: {{value}}',
    failed: 'Not yet: {{value}}',
  },
  mustard: {
    question: 'Was it mustard algae?',
    explanation: 'Yellow dust that clings to shaded walls needs one more day at a higher level.',
    start: 'Add a mustard day',
    endsAt: 'Mustard day ends {{time}}',
  },
  stop: {
    button: 'Stop the clean-up',
    title: 'Stop early?',
    message:
      'Algae that survives often comes back within days. Your tests and additions stay in the history.',
    confirm: 'Stop',
    cancel: 'Keep going',
  },
  ended: 'Clean-up ended. Your usual targets are back.',
  method: {
    slam: {
      summary:
        'For green or cloudy water, or combined chlorine that will not go. This method (SLAM) takes a few days to two weeks.',
      prepare: {
        title: 'Prepare',
        body: 'Scoop out debris, then test and set stabilizer and pH.',
      },
      treat: {
        title: 'Hold chlorine high',
        body: 'Test at least twice a day. Limpid gives each top-up.',
      },
      finish: {
        title: 'Prove that it is gone',
        body: 'Clear water, little combined chlorine, and almost no loss overnight.',
      },
      note: 'You need plenty of liquid chlorine and a kit that reads high chlorine (FAS-DPD). Nobody swims until it is over.',
      action: 'Start clean-up',
    },
    refill: {
      summary:
        'In a spa, fresh water is quicker and surer than days of shocking, because slime hides in the pipes.',
      prepare: {
        title: 'Purge the pipes',
        body: 'Take the filter out and run the jets with a pipe cleaner, as its label says.',
      },
      treat: {
        title: 'Drain and scrub',
        body: 'Turn the power off first. Clean the shell, the cover and the filter.',
      },
      finish: {
        title: 'Refill and test',
        body: 'The plan then balances and sanitizes the fresh water.',
      },
      note: 'Nobody bathes until the fresh water tests in range.',
      action: 'Log the water change',
    },
    bromineShock: {
      summary:
        'A bromine pool is shocked with liquid chlorine, which turns into bromine in the water. It needs no stabilizer.',
      prepare: {
        title: 'Prepare',
        body: 'Brush, and set pH between 7.2 and 7.5. Wait 30 minutes after any acid.',
      },
      treat: {
        title: 'Shock at dusk',
        body: 'Add the label’s shock dose and run the pump all night. Repeat each evening that algae remains and bromine is under 10 ppm.',
      },
      finish: {
        title: 'Let it fall',
        body: 'Nobody swims until the water is clear and bromine is back in range.',
      },
      note: 'Pour chlorine into the pool itself. In the bromine feeder it can explode.',
      action: 'Log a shock',
    },
  },
};
