# Writes a first post, comments on it, deletes it, and asks the coach a question.
appId: ${APPLICATION_ID || 'com.example.bluebell'}
---
- runFlow: subflows/sign-in.yaml
- tapOn: Community
- tapOn: New post
- inputText: My first day
- tapOn: Post
- tapOn: Agree and post
- assertVisible: 0 comments
- tapOn: My first day
- tapOn: Add a comment
- inputText: And tomorrow too
- tapOn: Send comment
- assertVisible: And tomorrow too
- tapOn:
    text: Options for .*
    index: 0
- tapOn: Delete post
- tapOn: Delete
- assertNotVisible: My first day

- scrollUntilVisible:
    element: Ask a question
    direction: UP
- tapOn: Ask a question
- tapOn: Your question
- inputText: How do I warm up?
- tapOn: Send question
- tapOn: Live Q&A.*
- assertVisible: In the queue
