# Signs in a new member by email and finishes Onboarding.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- launchApp:
    clearState: true
    clearKeychain: true
    permissions:
      all: allow
- runFlow: open-app.yaml
- evalScript: ${output.email = 'maestro-' + Date.now() + '@example.com'}
- tapOn: Continue with email
- inputText: ${output.email}
- tapOn: Send code
- assertVisible: Check your email
- retry:
    maxRetries: 3
    commands:
      - waitForAnimationToEnd
      - evalScript: ${output.code = json(http.get('http://127.0.0.1:8000/dev/mail?to=' + output.email).body).code}
      - assertTrue: ${output.code}
- inputText: ${output.code}

- assertVisible: What should we call you\?
- inputText: Member
- tapOn: Continue
- tapOn: Abs and core.*
- tapOn: Continue
- tapOn: Beginner.*
- tapOn: Continue
- tapOn: No, include everything.*
- tapOn: Continue
- tapOn: No, or I'd rather not say
- tapOn: Continue
# Her answers so far survive a termination.
- runFlow: open-app.yaml
- tapOn:
    id: birthYear-input
- inputText: '1992'
- tapOn: Continue
- tapOn: Metric
- tapOn:
    id: height-input
- inputText: '165'
- tapOn: Continue
- tapOn:
    id: weight-input
- inputText: '70'
- tapOn: Continue
- tapOn:
    id: targetWeight-input
- inputText: '64'
- tapOn: Continue
- assertVisible: 2 L
- tapOn: Continue
- tapOn: Not now
- assertVisible: Would you like gentle reminders\?
- tapOn: Not now
- assertVisible: Your plan is ready, Member
- tapOn: Let's go
- assertVisible: Day 1 of 30.*
